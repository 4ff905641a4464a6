import { useImperativeHandle, useState } from 'react';
import { createPortal } from 'react-dom';
import type { CameraPreviewProps } from '../../../services/device';

// Inlined as data URIs, so that a photo can be taken offline.
const SAMPLE_URIS = import.meta.glob<string>('../../sampleReceipts/*.jpg', {
  eager: true,
  query: '?inline',
  import: 'default',
});

const SAMPLES = new Map(
  Object.entries(SAMPLE_URIS).map(([path, uri]) => [
    path.replace(/^.*\/|\.jpg$/g, ''),
    uri,
  ]),
);
const DEFAULT_SAMPLE_NAME = 'six-items';
const FAILURE_OPTION = 'camera-failure';

export function SampleCameraPreview({
  ref,
  isActive,
  onError,
}: CameraPreviewProps) {
  const [sampleName, setSampleName] = useState(DEFAULT_SAMPLE_NAME);
  const uri = SAMPLES.get(sampleName) ?? '';
  useImperativeHandle(ref, () => ({ capturePhoto: async () => uri }), [uri]);

  function selectOption(name: string) {
    if (name === FAILURE_OPTION) {
      onError(new Error(`The ${FAILURE_OPTION} option was selected`));
    } else {
      setSampleName(name);
    }
  }

  const picker = (
    <select
      aria-label="Sample receipt"
      className="sample-camera-picker"
      value={sampleName}
      onChange={event => selectOption(event.target.value)}
    >
      {[...SAMPLES.keys(), FAILURE_OPTION].map(name => (
        <option key={name}>{name}</option>
      ))}
    </select>
  );
  return (
    <div className="sample-camera">
      <img src={uri} alt="" />
      {isActive && createPortal(picker, document.body)}
    </div>
  );
}
