import {describe, expect, jest, test} from '@jest/globals';
import {currentPosition} from 'services/location';
import {locationGrant} from 'services/locationGrant';
import {phone} from '../support/phone';

describe('location', () => {
  const locate = phone.RNCGeolocation.getCurrentPosition;

  const granted = {
    status: 'granted',
    position: {lat: 37.98, lng: 23.73, accuracy: 35},
  };
  const fix = (latitude: number, age = 0) => ({
    coords: {latitude, longitude: 23.73, accuracy: 35},
    timestamp: Date.now() - age,
  });

  test('gives the position and its accuracy, and not one from the street outside', async () => {
    locate
      .mockImplementationOnce((_, found) => found(fix(37.99, 45_000)))
      .mockImplementationOnce((_, found) => found(fix(37.98)));
    expect(await currentPosition()).toEqual(granted);
    expect(locate.mock.calls[0]?.[0]).toMatchObject({maximumAge: 0});
  });

  test('counts as allowed only while the last answer gave it', async () => {
    expect(await locationGrant.isGiven()).toBe(false);
    for (const given of [true, false]) {
      await locationGrant.remember(given);
      expect(await locationGrant.isGiven()).toBe(given);
    }
  });

  test('still answers on a phone whose clock is ahead', async () => {
    for (let tries = 0; tries < 3; tries++) {
      locate.mockImplementationOnce((_, found) => found(fix(37.98, 600_000)));
    }
    expect(await currentPosition()).toEqual(granted);
  });

  test('waits for a player who reads the question for a minute', async () => {
    jest.useFakeTimers();
    locate.mockImplementationOnce((_, found) => {
      setTimeout(() => found(fix(37.98)), 60_000);
    });
    const outcome = currentPosition();
    await jest.advanceTimersByTimeAsync(60_000);
    jest.useRealTimers();
    expect(await outcome).toEqual(granted);
  });

  test.each([
    [1, 'denied'],
    [2, 'failed'],
    [3, 'failed'],
  ])('error %i is %s', async (code, status) => {
    locate.mockImplementationOnce((_options, _found, failed) => failed({code}));
    expect(await currentPosition()).toEqual({status});
  });

  test('fails when the phone never answers', async () => {
    jest.useFakeTimers();
    const outcome = currentPosition();
    jest.runOnlyPendingTimers();
    jest.useRealTimers();
    expect(await outcome).toEqual({status: 'failed'});
  });
});
