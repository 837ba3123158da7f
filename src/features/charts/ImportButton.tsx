import { useState } from 'react';
import { t } from '../../i18n';
import {
  importChart,
  pickChartFile,
  putFileAway,
  type ImportChoices,
} from '../../services/charts/importChart';
import { useImporter } from '../../store/charts';
import { Button } from '../../ui/Button';
import { ImportSheet } from './ImportSheet';

/** `onTried` is called once an import has begun, or a file has been refused. */
export function ImportButton({ onTried }: { onTried?: () => void }) {
  const { step, file } = useImporter();
  const [asking, setAsking] = useState(false);

  async function pick() {
    const outcome = await pickChartFile();
    setAsking(outcome === 'opened');
    if (outcome === 'refused') onTried?.();
  }
  async function start(choices: ImportChoices) {
    await importChart(choices);
    onTried?.();
  }
  function close() {
    setAsking(false);
    void putFileAway();
  }

  return (
    <>
      <Button
        look="outlined"
        icon="file-open"
        label={t(step === 'reading' ? 'charts.import.reading' : 'charts.import.pick')}
        disabled={step === 'reading' || step === 'importing'}
        onPress={pick}
      />
      {asking && file && <ImportSheet file={file} onImport={start} onClose={close} />}
    </>
  );
}
