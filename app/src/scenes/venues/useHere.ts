import {useFocusEffect} from '@react-navigation/native';
import type {Position} from '@steka/core';
import {useToast} from 'components/Toast';
import {usePosition} from 'data/position';
import {useT} from 'i18n';
import {useCallback} from 'react';
import {locationGrant} from 'services/locationGrant';

interface Here {
  position: Position | undefined;
  locating: boolean;
  /** For the map, which does without a position: it asks once, and says nothing of a refusal. */
  askQuietly: () => void;
  ask: () => void;
}

/** Where the player is. Opening the tab never asks for permission, but uses one that was given. */
export function useHere(): Here {
  const t = useT();
  const toast = useToast();
  const {outcome, locating, locate} = usePosition();
  useFocusEffect(
    useCallback(() => {
      locationGrant.isGiven().then(given => (given ? locate() : undefined));
    }, [locate]),
  );
  return {
    position: outcome?.status === 'granted' ? outcome.position : undefined,
    locating,
    askQuietly: () => outcome ?? locate(),
    async ask() {
      const {status} = await locate();
      if (status !== 'granted') {
        toast(t(`venues.noPosition.${status}`), 'error');
      }
    },
  };
}
