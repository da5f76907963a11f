import {useFetch} from '@steka/client';
import {useT} from 'i18n';
import {useState} from 'react';
import {saveFile} from 'services/saveFile';

interface DataDownload {
  download: () => void;
  busy: boolean;
  error: string | undefined;
}

export function useDataDownload(): DataDownload {
  const t = useT();
  const {run, busy, error} = useFetch('myData');
  const [unsaved, setUnsaved] = useState(false);
  return {
    async download() {
      setUnsaved(false);
      const data = await run({});
      if (data) {
        const text = JSON.stringify(data.contents, null, 2);
        const file = {name: data.fileName, type: 'application/json', text};
        setUnsaved((await saveFile(file)) === 'failed');
      }
    },
    busy,
    error: unsaved ? t('settings.download.failed') : error,
  };
}
