import {useFetch} from '@steka/client';
import type {ReactElement} from 'react';
import {Button} from '../../components/Button.tsx';
import {ErrorText} from '../../components/fields.tsx';
import {useWords} from '../../i18n/index.ts';

export function ExportButton(): ReactElement {
  const {t} = useWords();
  const {run, busy, error} = useFetch('exportHalls');

  async function download(): Promise<void> {
    const answer = await run({});
    if (answer) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(
        new Blob([answer.csv], {type: 'text/csv'}),
      );
      link.download = 'halls.csv';
      link.click();
      URL.revokeObjectURL(link.href);
    }
  }

  return (
    <>
      <Button busy={busy} onClick={download}>
        {t('halls.export')}
      </Button>
      <ErrorText>{error}</ErrorText>
    </>
  );
}
