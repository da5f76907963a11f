import {useRead} from '@steka/client';
import {hallName, localesGreekFirst} from '@steka/core';
import {QRCodeSVG} from 'qrcode.react';
import type {ReactElement} from 'react';
import {useParams} from 'react-router';
import {Button} from '../../components/Button.tsx';
import {Loaded} from '../../components/Loaded.tsx';
import {Page} from '../../components/Page.tsx';
import {useWords} from '../../i18n/index.ts';
import {OsmCredit} from './OsmCredit.tsx';

export function PosterPage(): ReactElement {
  const {t, locale} = useWords();
  const {id = ''} = useParams();
  return (
    <Page
      title={t('halls.poster.title')}
      intro={t('halls.poster.intro')}
      actions={
        <Button tone="primary" onClick={() => print()}>
          {t('halls.poster.print')}
        </Button>
      }>
      <Loaded read={useRead('hallPoster', {id})}>
        {({hall, url}) => (
          <div className="poster">
            <p className="brand-name">Steka</p>
            <h2>{hallName(hall, locale)}</h2>
            <QRCodeSVG
              value={url}
              level="Q"
              marginSize={4}
              title={t('halls.poster.code')}
            />
            {localesGreekFirst.map(lng => (
              <p key={lng} lang={lng}>
                <strong>{t('halls.poster.call', {lng})}</strong>
                {t('halls.poster.how', {lng})}
              </p>
            ))}
            <p className="small">{url}</p>
            <OsmCredit shown={hall.source === 'osm'} />
          </div>
        )}
      </Loaded>
    </Page>
  );
}
