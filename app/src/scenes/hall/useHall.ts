import {useRead, useWrite, type Loading} from '@steka/client';
import {hallName, type Hall, type Instant} from '@steka/core';
import {useToast} from 'components/Toast';
import {useCities} from 'data/cities';
import {useNow} from 'data/clock';
import {useLocale, useT} from 'i18n';
import {useAppNavigation, useParams, useSignedIn} from 'navigation/hooks';
import {useState} from 'react';
import {startCall} from 'services/calls';
import {openDirections} from 'services/directions';
import type {Outcome} from 'services/types';
import {openWebLink} from 'services/webLinks';

interface HallModel {
  hall: Hall | undefined;
  address: string;
  now: Instant;
  loading: Loading;
  checkedInAt: string | null;
  starred: boolean;
  starDisabled: boolean;
  starError: string | undefined;
  toggleStar: () => void;
  showDirections: () => void;
  call: (phone: string) => void;
  openLink: (url: string) => void;
  postGame: () => void;
  suggestCorrection: () => void;
}

export function useHall(): HallModel {
  const {id} = useParams('Hall');
  const t = useT();
  const locale = useLocale();
  const toast = useToast();
  const navigation = useAppNavigation();
  const {cityName} = useCities();
  const {data: detail, ...loading} = useRead('hall', {id});
  // The directory's copy opens the page at once, and offline.
  const listed = useRead('halls', {}).data?.items.find(hall => hall.id === id);
  const hall = detail ?? listed;
  const signedIn = useSignedIn(hall?.cityId);
  const star = useWrite('starHall');
  const unstar = useWrite('unstarHall');
  // Shown from the tap until the hall has been fetched again.
  const [tapped, setTapped] = useState<boolean>();
  const starred = tapped ?? hall?.starred ?? false;

  async function setStar(wanted: boolean): Promise<void> {
    setTapped(wanted);
    if (await (wanted ? star : unstar).run({id})) {
      if (wanted) {
        toast(t('venues.hall.starDone'));
      }
      await loading.onRefresh();
    }
    setTapped(undefined);
  }

  function reportFailure(outcome: Outcome): void {
    if (outcome === 'failed') {
      toast(t('venues.hall.openFailed'), 'error');
    }
  }

  return {
    hall,
    address: [hall?.address, cityName(hall?.cityId)].filter(Boolean).join(', '),
    now: useNow(),
    loading,
    checkedInAt: detail?.checkedInAt ?? null,
    starred,
    starDisabled: tapped !== undefined || star.disabled || unstar.disabled,
    starError: (starred ? unstar : star).error,
    toggleStar: () => signedIn(() => setStar(!starred)),
    showDirections: () =>
      hall &&
      openDirections({...hall, name: hallName(hall, locale)}).then(
        reportFailure,
      ),
    call: phone => startCall(phone).then(reportFailure),
    openLink: url => openWebLink(url).then(reportFailure),
    postGame: () =>
      signedIn(() => navigation.navigate('PostGame', {hallId: id})),
    suggestCorrection: () =>
      signedIn(() => navigation.navigate('SuggestCorrection', {id})),
  };
}
