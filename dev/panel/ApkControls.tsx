import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { sendIncomingFile } from '../phones/apk/documentSource';
import type { SimulatedPhone } from '../phones/simulatedPhone';
import {
  CheckboxControl,
  FileControl,
  PanelSection,
  SelectControl,
} from './controls';

const PARSER_RESULT_LABELS = {
  never: 'No answer',
  always: 'Accepts',
  withoutCertificates: 'Rejects',
};

export function ApkControls({
  phone,
}: {
  phone: SimulatedPhone;
}): ReactElement {
  const state = useStore(phone.apk);
  return (
    <PanelSection title="APK files">
      <FileControl
        label="Open with Sonda"
        onLoad={async file => sendIncomingFile(phone, file)}
      />
      <SelectControl
        label="Android’s signature check"
        value={state.archiveParserResult}
        options={PARSER_RESULT_LABELS}
        onChange={archiveParserResult =>
          phone.apk.setState({ archiveParserResult })
        }
      />
      <CheckboxControl
        label="Files open as pipes"
        value={state.areDocumentsPipes}
        onChange={areDocumentsPipes =>
          phone.apk.setState({ areDocumentsPipes })
        }
      />
      <CheckboxControl
        label="Refuse launches"
        value={state.areLaunchesRefused}
        onChange={areLaunchesRefused =>
          phone.apk.setState({ areLaunchesRefused })
        }
      />
    </PanelSection>
  );
}
