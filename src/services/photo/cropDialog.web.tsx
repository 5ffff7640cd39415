import { useState } from 'react';
import { createRoot } from 'react-dom/client';
import Cropper, { type Area } from 'react-easy-crop';
import { PHOTO, type CropLabels } from '../../domain/images/picking';

type Props = { uri: string; labels: CropLabels; onAnswer: (area?: Area) => void };

const MAX_ZOOM = 4;
const mediaStyle = { background: 'white' };

function CropForm({ uri, labels, onAnswer }: Props) {
  const [crop, setCrop] = useState({ x: 0, y: 0 });
  const [zoom, setZoom] = useState(1);
  const [area, setArea] = useState<Area>();
  return (
    <>
      <h2>{labels.title}</h2>
      <div className="stage">
        <Cropper
          image={uri}
          aspect={PHOTO.width / PHOTO.height}
          crop={crop}
          zoom={zoom}
          maxZoom={MAX_ZOOM}
          style={{ mediaStyle }}
          cropperProps={{ role: 'group', 'aria-label': labels.title }}
          onCropChange={setCrop}
          onZoomChange={setZoom}
          onCropAreaChange={(_share, pixels) => setArea(pixels)}
        />
      </div>
      <input
        type="range"
        aria-label={labels.zoom}
        min={1}
        max={MAX_ZOOM}
        step={0.05}
        value={zoom}
        onChange={event => setZoom(event.target.valueAsNumber)}
      />
      <button className="confirm" disabled={!area} onClick={() => onAnswer(area)}>
        {labels.confirm}
      </button>
      <button onClick={() => onAnswer()}>{labels.cancel}</button>
    </>
  );
}

/** The browser's stand-in for the phones' crop screen. Its styles are in the page's style sheet. */
export function askForCrop(uri: string, labels: CropLabels): Promise<Area | undefined> {
  const dialog = Object.assign(document.createElement('dialog'), {
    className: 'crop',
    ariaLabel: labels.title,
  });
  document.body.append(dialog);
  dialog.showModal();
  const root = createRoot(dialog);
  return new Promise(resolve => {
    const answer = (area?: Area) => {
      root.unmount();
      dialog.remove();
      resolve(area);
    };
    dialog.onclose = () => answer();
    root.render(<CropForm uri={uri} labels={labels} onAnswer={answer} />);
  });
}
