import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button.tsx';
import {ErrorText} from '../../components/fields.tsx';
import {useRefusalText} from '../../data/hooks.ts';
import {server, type Answer} from '../../data/server.ts';

export function ExportButton(): ReactElement {
  const {t} = useTranslation();
  const [read, {isFetching, error}] = server.useLazyReadQuery();

  async function download(): Promise<void> {
    const {data, isError} = await read({name: 'exportHalls', input: {}});
    if (!isError) {
      const {csv} = data as Answer<'exportHalls'>;
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([csv], {type: 'text/csv'}));
      link.download = 'halls.csv';
      link.click();
      URL.revokeObjectURL(link.href);
    }
  }

  return (
    <>
      <Button busy={isFetching} onClick={download}>
        {t('halls.export')}
      </Button>
      <ErrorText>{useRefusalText(error)}</ErrorText>
    </>
  );
}
