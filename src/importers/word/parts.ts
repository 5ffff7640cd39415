import type { Archive } from '../archive';
import { readXml, type Element } from './xml';

export interface Relation {
  id: string;
  /** Such as `styles`, `header`, `image` or `hyperlink`. */
  type: string;
  /** A file of the archive, or the address of a link. */
  target: string;
}

/** An XML file of the archive, and what it refers to. */
export interface Part {
  root?: Element;
  relations: Map<string | undefined, Relation>;
}

const folderOf = (path: string) => path.slice(0, path.lastIndexOf('/') + 1);

const resolve = (from: string, target: string) =>
  target.startsWith('/') ? target.slice(1) : (folderOf(from) + target).replace(/[^/]+\/\.\.\//, '');

function xmlAt(archive: Archive, path: string) {
  const bytes = archive.read(path);
  return bytes && readXml(bytes);
}

/** The empty path is the archive itself. */
export function readPart(archive: Archive, path: string): Part {
  const folder = folderOf(path);
  const list = xmlAt(archive, `${folder}_rels/${path.slice(folder.length)}.rels`);
  const relations = (list?.children ?? []).map(
    ({ attrs: { Id = '', Type = '', Target = '', TargetMode } }): Relation => ({
      id: Id,
      type: Type.slice(folderOf(Type).length),
      target: TargetMode === 'External' ? Target : resolve(path, Target),
    }),
  );
  return {
    root: path ? xmlAt(archive, path) : undefined,
    relations: new Map(relations.map(relation => [relation.id, relation])),
  };
}

export function relatedPart(archive: Archive, { relations }: Part, type: string) {
  const relation = [...relations.values()].find(other => other.type === type);
  return relation && readPart(archive, relation.target);
}
