import {
  selectLanguage,
  selectServerConfig,
  type AppServices,
} from '../../../core';
import type { Language } from '../../../platform';
import { createFormatters, detectDirection } from '../../../shared';
import {
  selectCurrentStopIndex,
  selectProgress,
} from '../store/guidance.selector';
import {
  getDueAnnouncements,
  type Announcement,
} from '../utils/announcement.util';
import { getDirection } from '../utils/direction.util';
import { getHoldUntil } from '../utils/estimate.util';
import { describeAction, describeManeuver } from '../utils/maneuver-text.util';
import type { TripRoute } from '../utils/trip-route.util';

const SPOKEN_DISTANCE_STEP_M = 50;

function describeAnnouncement(
  services: AppServices,
  route: TripRoute,
  announcement: Announcement,
): string {
  const t = services.i18n.getFixedT(null, 'guidance');
  const format = createFormatters(services);
  switch (announcement.kind) {
    case 'prepare':
      return t('speech.prepare', {
        meters:
          Math.round(announcement.distanceM / SPOKEN_DISTANCE_STEP_M) *
          SPOKEN_DISTANCE_STEP_M,
        instruction: describeManeuver(t, format, announcement.maneuver),
      });
    case 'execute': {
      const instruction = describeManeuver(t, format, announcement.maneuver);
      return announcement.followingManeuver
        ? t('speech.followedBy', {
            instruction,
            action: describeAction(t, announcement.followingManeuver),
          })
        : instruction;
    }
    case 'nextStop': {
      const stop = route.stops[announcement.stopIndex];
      return t(
        stop === route.stops.at(-1) ? 'speech.lastStop' : 'speech.nextStop',
        {
          stop: stop ? format.formatName(stop) : '',
        },
      );
    }
    case 'hold':
      return t('speech.hold', {
        time: format.formatTime(announcement.untilMs),
      });
    case 'offRoute':
      return t('speech.offRoute');
  }
}

function getHoldAnnouncements(
  { clock, store }: AppServices,
  route: TripRoute,
): Announcement[] {
  const state = store.getState();
  const stopIndex = selectCurrentStopIndex(state, route.geometry) ?? -1;
  const untilMs = getHoldUntil(
    route.stops,
    stopIndex,
    clock.getNowMs(),
    selectServerConfig(state).onTimeEarlySec,
  );
  return untilMs === null
    ? []
    : [{ key: `hold:${stopIndex}`, kind: 'hold', untilMs }];
}

/** Returns a function that speaks what is due at the current progress. Create one per trip. */
export function createAnnouncer(
  services: AppServices,
): (route: TripRoute) => void {
  const { adapters, store } = services;
  const announcedKeys = new Set<string>();

  function speakText(text: string, language: Language): void {
    // A phone without a voice for the language still shows every direction on screen.
    adapters.speech.speak(text, language).catch(() => {});
  }

  function speakAnnouncement(
    route: TripRoute,
    announcement: Announcement,
  ): void {
    speakText(
      describeAnnouncement(services, route, announcement),
      selectLanguage(store.getState()),
    );
    const instruction =
      announcement.kind === 'nextStop' &&
      route.stops[announcement.stopIndex]?.instruction;
    if (instruction) {
      // Dispatch types an instruction in one language, which may not be the driver's.
      speakText(
        instruction,
        detectDirection(instruction) === 'rtl' ? 'ar' : 'en',
      );
    }
  }

  return function announceProgress(route) {
    const state = store.getState();
    const progress = selectProgress(state);
    const direction = getDirection(
      route.geometry,
      route.version.maneuvers,
      progress,
    );
    const announcements = [
      ...(state.guidance.lastFix
        ? getDueAnnouncements(route.geometry, direction, progress)
        : []),
      ...getHoldAnnouncements(services, route),
    ];
    for (const announcement of announcements) {
      if (
        !announcedKeys.has(announcement.key) &&
        state.settings.isVoiceEnabled
      ) {
        speakAnnouncement(route, announcement);
      }
      announcedKeys.add(announcement.key);
    }
  };
}
