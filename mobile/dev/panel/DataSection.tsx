import { useRef, useState, type ChangeEvent, type ReactElement } from 'react';
import type { PreviewControls } from '../controls';
import { buildSampleNetwork } from '../sampleNetwork';
import { openFileWithApp } from '../standIns/files';
import { Section, SwitchCheckbox } from './fields';

function openSelectedFile({ target }: ChangeEvent<HTMLInputElement>): void {
  const file = target.files?.[0];
  if (file) {
    openFileWithApp(file);
  }
  // Selecting the same file again must also fire a change event.
  target.value = '';
}

export function DataSection({ controls }: { controls: PreviewControls }): ReactElement {
  const fileInputRef = useRef<HTMLInputElement>(null);
  const [errorMessage, setErrorMessage] = useState('');

  async function loadSampleData(): Promise<void> {
    setErrorMessage('');
    try {
      await controls.importText(JSON.stringify(buildSampleNetwork()));
    } catch (error) {
      setErrorMessage(error instanceof Error ? error.message : String(error));
    }
  }

  function eraseData(): void {
    setErrorMessage('');
    void controls.eraseData();
  }

  return (
    <Section title="data">
      <div className="buttons">
        <button onClick={loadSampleData}>Load sample data</button>
        <button onClick={eraseData}>Erase data</button>
      </div>
      <div className="buttons">
        <button onClick={() => fileInputRef.current?.click()}>Open a file with the app</button>
        <button onClick={controls.relaunchApp}>Relaunch</button>
      </div>
      <div className="buttons">
        <button onClick={controls.relaunchWithCrash}>Relaunch with a crash</button>
      </div>
      <input ref={fileInputRef} type="file" hidden onChange={openSelectedFile} />
      <SwitchCheckbox name="failsStorageWrites" label="Fail storage writes" />
      <SwitchCheckbox name="failsSharing" label="Fail sharing" />
      <SwitchCheckbox name="pausesFileReads" label="Pause file reads" />
      <SwitchCheckbox name="pausesSettingsReads" label="Pause the next launch" />
      {errorMessage && <p role="alert">{errorMessage}</p>}
    </Section>
  );
}
