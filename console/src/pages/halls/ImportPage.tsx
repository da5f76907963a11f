import {useWrite} from '@steka/client';
import {importSummary, maxHallFileBytes, type ImportReport} from '@steka/core';
import {useState, type ChangeEvent, type ReactElement} from 'react';
import {Link} from 'react-router';
import {Button} from '../../components/Button.tsx';
import {ErrorText, ReasonField, TextField} from '../../components/fields.tsx';
import {Empty} from '../../components/Loaded.tsx';
import {Page, Section} from '../../components/Page.tsx';
import {useApiForm} from '../../data/forms.ts';
import {useWords} from '../../i18n/index.ts';
import {ImportPreview} from './ImportPreview.tsx';

type Step =
  | {at: 'choosing'; error?: 'tooLarge' | 'unreadable'}
  | {at: 'previewing'; name: string; file: string; report: ImportReport}
  | {at: 'done'; report: ImportReport};

/** The bytes go up untouched: only the server decides what is text. */
function readBase64(file: File): Promise<string | undefined> {
  return new Promise(resolve => {
    const reader = new FileReader();
    reader.onloadend = () =>
      resolve(
        reader.error ? undefined : (String(reader.result).split(',')[1] ?? ''),
      );
    reader.readAsDataURL(file);
  });
}

function Confirmation({
  file,
  report,
  onDone,
}: {
  file: string;
  report: ImportReport;
  onDone: (report: ImportReport) => void;
}): ReactElement {
  const {t} = useWords();
  const {submit, busy, error, field} = useApiForm('importHalls', {
    defaultValues: {reason: ''},
    toInput: ({reason}) => ({file, reason}),
    onDone,
  });
  if (report.added.length + report.changed.length === 0) {
    return <Empty>{t('halls.import.nothing')}</Empty>;
  }
  return (
    <form className="stack" onSubmit={submit} noValidate>
      <ReasonField {...field('reason')} />
      <ErrorText>{error}</ErrorText>
      <div className="row end">
        <Button type="submit" tone="primary" busy={busy}>
          {t('halls.import.apply')}
        </Button>
      </div>
    </form>
  );
}

export function ImportPage(): ReactElement {
  const {t, locale} = useWords();
  const preview = useWrite('previewHallImport');
  const [step, setStep] = useState<Step>({at: 'choosing'});

  async function choose({
    target,
  }: ChangeEvent<HTMLInputElement>): Promise<void> {
    const chosen = target.files?.[0];
    // Or choosing the same file again, once it is mended, would do nothing.
    target.value = '';
    if (!chosen) {
      return;
    }
    if (chosen.size > maxHallFileBytes) {
      setStep({at: 'choosing', error: 'tooLarge'});
      return;
    }
    const file = await readBase64(chosen);
    if (file === undefined) {
      setStep({at: 'choosing', error: 'unreadable'});
      return;
    }
    setStep({at: 'choosing'});
    const report = await preview.run({file});
    if (report) {
      setStep({at: 'previewing', name: chosen.name, file, report});
    }
  }

  return (
    <Page
      title={t('halls.import.title')}
      intro={t('halls.import.intro')}
      actions={
        <Link className="button plain" to="/halls">
          {t('halls.all')}
        </Link>
      }>
      <TextField
        type="file"
        label={t('halls.import.file')}
        hint={t('halls.import.fileHint')}
        error={
          step.at === 'choosing' && step.error
            ? t(`halls.import.${step.error}`, {max: maxHallFileBytes / 1e6})
            : preview.error
        }
        onChange={choose}
      />
      {preview.busy && <Empty>{t('common.loading')}</Empty>}
      {step.at === 'previewing' && (
        <Section title={t('halls.import.preview', {name: step.name})}>
          <ImportPreview report={step.report} />
          {step.report.problems.length === 0 && (
            <Confirmation
              file={step.file}
              report={step.report}
              onDone={report => setStep({at: 'done', report})}
            />
          )}
        </Section>
      )}
      {step.at === 'done' && (
        <p className="card" role="status">
          {t('halls.import.done')} {importSummary(step.report, locale)}
        </p>
      )}
    </Page>
  );
}
