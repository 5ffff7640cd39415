import { concatBytes } from '@noble/hashes/utils.js';
import { isOrientation, orientationOf, pixelSize } from '../../domain/images/imageMetadata';
import { partsOfUri } from '../../domain/images/storedImage';
import type { WordPackage } from './WordPackage';
import { xml, type Xml } from './xml';

/** In CSS pixels. Without a width, the picture keeps its own proportions. */
export interface Frame {
  width?: number;
  height: number;
  /** The corners' radius as a share of the shorter side, up to a half. A cropped picture keeps its corners. */
  rounding?: number;
  /** At the right margin, with the text flowing beside it. Otherwise it stands in its line. */
  floats?: boolean;
}

/** By Exif orientation, which Word does not read: quarter turns clockwise, after any mirroring. */
const TURNS = [0, 0, 0, 2, 2, 3, 1, 1, 3];
const MIRRORED = [2, 4, 5, 7];
const WHOLE = 100_000;
/** A face is usually above the middle, so less is cut from the top. */
const CUT_FROM_TOP = 0.3;

const UNSEEN_STRETCH = 0.01;

const emu = (pixels: number) => Math.round(pixels * 9525);

/** A run with a picture that fills its frame. The crop can be undone in Word. */
export function pictureXml(file: WordPackage, dataUri: string, frame: Frame): Xml {
  const { parts, format } = partsOfUri(dataUri);
  const bytes = concatBytes(...parts.filter(part => !isOrientation(part)));
  const { id, number } = file.image(bytes, format);
  const orientation = orientationOf(parts);
  const turns = TURNS[orientation] ?? 0;
  const pixels = pixelSize(parts);
  const ratio = pixels.width / pixels.height || 1;
  const { height, width = height * (turns % 2 ? 1 / ratio : ratio), rounding = 0 } = frame;
  // Word measures a picture before it is turned.
  const [across, down] = turns % 2 ? [height, width] : [width, height];
  const [side, tall] = [1 - across / down / ratio, 1 - (ratio * down) / across].map(cut =>
    cut > UNSEEN_STRETCH ? cut * WHOLE : 0,
  ) as [number, number];
  const top = tall * (turns ? 0.5 : CUT_FROM_TOP);
  const [l, t, b] = [side / 2, top, tall - top].map(Math.round);
  const [x, y] = [emu((width - across) / 2), emu((height - down) / 2)];
  const size = xml`cx="${emu(across)}" cy="${emu(down)}"`;
  const extent = xml`<wp:extent ${size}/><wp:effectExtent l="${x}" t="${y}" r="${x}" b="${y}"/>`;
  const turn = xml`rot="${turns * 5_400_000}" flipH="${Number(MIRRORED.includes(orientation))}"`;
  // LibreOffice 7.4 shows a blank shape for a picture that is both cropped and rounded.
  const outline =
    rounding && side + tall === 0
      ? xml`<a:prstGeom prst="roundRect"><a:avLst><a:gd name="adj" fmla="val ${Math.round(rounding * WHOLE)}"/></a:avLst></a:prstGeom>`
      : xml`<a:prstGeom prst="rect"><a:avLst/></a:prstGeom>`;
  const name = xml`id="${number}" name="Picture ${number}"`;
  const graphic = xml`<wp:docPr ${name}/><a:graphic><a:graphicData uri="http://schemas.openxmlformats.org/drawingml/2006/picture"><pic:pic><pic:nvPicPr><pic:cNvPr ${name}/><pic:cNvPicPr/></pic:nvPicPr><pic:blipFill><a:blip r:embed="${id}"/><a:srcRect l="${l}" t="${t}" r="${l}" b="${b}"/><a:stretch><a:fillRect/></a:stretch></pic:blipFill><pic:spPr><a:xfrm ${turn}><a:off x="0" y="0"/><a:ext ${size}/></a:xfrm>${outline}</pic:spPr></pic:pic></a:graphicData></a:graphic>`;
  const placed = frame.floats
    ? xml`<wp:anchor distT="0" distB="0" distL="${emu(20)}" distR="0" simplePos="0" relativeHeight="${number}" behindDoc="0" locked="0" layoutInCell="1" allowOverlap="0"><wp:simplePos x="0" y="0"/><wp:positionH relativeFrom="margin"><wp:align>right</wp:align></wp:positionH><wp:positionV relativeFrom="margin"><wp:align>top</wp:align></wp:positionV>${extent}<wp:wrapSquare wrapText="left"/>${graphic}</wp:anchor>`
    : xml`<wp:inline distT="0" distB="0" distL="0" distR="0">${extent}${graphic}</wp:inline>`;
  return xml`<w:r><w:drawing>${placed}</w:drawing></w:r>`;
}
