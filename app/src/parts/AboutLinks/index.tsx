import {Icon} from 'components/Icon';
import {ListRow} from 'components/ListRow';
import {useT} from 'i18n';
import type {ReactNode} from 'react';
import {useAboutPage} from './useAboutPage';

const icons = {
  rules: 'handshake',
  privacy: 'shield-check',
  contact: 'mail',
} as const;

export function AboutLinks({
  pages,
}: {
  pages: (keyof typeof icons)[];
}): ReactNode {
  const t = useT();
  const open = useAboutPage();
  return pages.map(page => (
    <ListRow
      key={page}
      icon={icons[page]}
      title={t(`settings.pages.${page}`)}
      trailing={<Icon name="external-link" tone="muted" />}
      onPress={() => open(page)}
    />
  ));
}
