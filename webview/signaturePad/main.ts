import SignaturePad from 'signature_pad';
import type { Remote } from '../../src/bridge/contracts/channel';
import type {
  SignaturePadApp,
  SignaturePadPage,
} from '../../src/bridge/contracts/signaturePadContract';
import { connect } from '../shared/connect';
import { inkImage } from './inkImage';

const PEN = { penColor: '#14286e', minWidth: 0.9, maxWidth: 2.4, minDistance: 2, throttle: 8 };

document.body.style.cssText = 'margin: 0; overflow: hidden; -webkit-touch-callout: none;';
const canvas = document.body.appendChild(document.createElement('canvas'));
canvas.style.cssText =
  'position: fixed; width: 100%; height: 100%; cursor: crosshair; -webkit-tap-highlight-color: transparent;';
const pad = new SignaturePad(canvas, PEN);

/** A canvas loses its picture with each change of size, as when the phone is turned. */
function fit() {
  canvas.width = canvas.offsetWidth * devicePixelRatio;
  canvas.height = canvas.offsetHeight * devicePixelRatio;
  canvas.getContext('2d')?.scale(devicePixelRatio, devicePixelRatio);
  pad.redraw();
}

const report = () => void app.changed({ strokes: pad.toData().length });

function keep(strokes: number) {
  pad.fromData(pad.toData().slice(0, strokes));
  report();
}

fit();
window.addEventListener('resize', fit);
pad.addEventListener('endStroke', report);

const app: Remote<SignaturePadApp> = connect<SignaturePadPage, SignaturePadApp>({
  undo: () => keep(-1),
  clear: () => keep(0),
  image: () => inkImage(pad.toData()),
});
