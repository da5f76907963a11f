import {oddityOf, refusalMessage} from '@steka/core';
import {useConfirm} from 'components/Confirm';
import {useLocale, useT} from 'i18n';
import {draftRefusal, toScore, type DraftTerms, type ScoreDraft} from './draft';

export interface ScoreCheck {
  /** Why the score cannot be sent. */
  blocked: string | undefined;
  /** Sends, after asking once more if the outcome does not follow from the points. */
  submit: () => void;
}

/** A null draft is a form that sends no score. */
export function useScoreCheck(
  draft: ScoreDraft | null,
  terms: DraftTerms,
  send: () => void,
): ScoreCheck {
  const t = useT();
  const locale = useLocale();
  const confirm = useConfirm();
  const refusal = draft && draftRefusal(draft, terms);
  return {
    blocked: refusal ? refusalMessage(refusal, locale) : undefined,
    async submit() {
      const oddity = draft && oddityOf(terms, toScore(draft, terms));
      const meant =
        !oddity ||
        (await confirm({
          title: t(`results.editor.${oddity}`),
          text: t('results.editor.lowerText'),
          confirmLabel: t('results.editor.lowerYes'),
          cancelLabel: t('results.editor.lowerNo'),
        }));
      if (meant) {
        send();
      }
    },
  };
}
