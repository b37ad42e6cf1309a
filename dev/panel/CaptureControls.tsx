import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import {
  assertCaptureSize,
  decodeCapture,
} from '../phones/capture/captureFile';
import type { SimulatedPhone } from '../phones/simulatedPhone';
import { FileControl, PanelSection } from './controls';

export function CaptureControls({
  phone,
}: {
  phone: SimulatedPhone;
}): ReactElement {
  const capture = useStore(phone.system, state => state.capture);

  async function loadCapture(file: File): Promise<void> {
    assertCaptureSize(file.size);
    const bytes = new Uint8Array(await file.arrayBuffer());
    phone.system.setState({ capture: decodeCapture(bytes) });
  }

  return (
    <PanelSection title="Replay">
      <FileControl label="Load a capture" onLoad={loadCapture} />
      {capture !== null && (
        <>
          <p>
            Replaying the capture of {capture.createdAt},{' '}
            {capture.includesApps ? 'with' : 'without'} the app list. Every fact
            that it does not hold is absent, and the controls below do not
            change it.
          </p>
          <button
            type="button"
            onClick={() => phone.system.setState({ capture: null })}
          >
            Unload the capture
          </button>
        </>
      )}
    </PanelSection>
  );
}
