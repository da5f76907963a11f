import {useFetch} from '@steka/client';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button.tsx';
import {ErrorText} from '../../components/fields.tsx';

export function ExportButton(): ReactElement {
  const {t} = useTranslation();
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
