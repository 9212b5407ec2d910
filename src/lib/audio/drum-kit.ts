import { type DrumType, type Zone, ZONES } from '@/constants/drums';
import type { Device } from '@/services';
import type { DrumKit, Strike } from '@/services/engine';

import { createEmitter } from '../emitter';
import { createPlayerPool, type PlayerPool } from './player-pool';
import { VELOCITY } from '../rhythm/velocity';

/** With two for the accompaniment and one to check an import, these make Android's 16 players. */
const DON_PLAYERS = 8;
const KA_PLAYERS = 5;

export function createDrumKit(device: Pick<Device, 'audio' | 'clock' | 'sounds'>): DrumKit {
  const { audio, clock, sounds } = device;
  const strikes = createEmitter<Strike>();
  const failures = createEmitter();
  const pools: Record<Zone, PlayerPool> = {
    don: createPlayerPool(device, DON_PLAYERS, fail),
    ka: createPlayerPool(device, KA_PLAYERS, fail),
  };
  let wantedDrum: DrumType | null = null;
  let isConfigured = false;
  let hasFailed = false;

  function releasePools(): void {
    for (const zone of ZONES) pools[zone].release();
  }

  /** Losing the audio device is a normal case: the next stroke builds the pools again. */
  function fail(): void {
    hasFailed = true;
    releasePools();
    failures.emit();
  }

  async function load(drum: DrumType): Promise<void> {
    wantedDrum = drum;
    hasFailed = false;
    try {
      if (!isConfigured) await audio.configure();
      isConfigured = true;
      const uris = await Promise.all(ZONES.map((zone) => sounds.uri(`${drum}-${zone}`)));
      if (wantedDrum === drum) ZONES.forEach((zone, index) => pools[zone].load(uris[index]));
    } catch {
      fail();
    }
  }

  function sound(zones: Zone[], velocity: number): void {
    if (hasFailed && wantedDrum) void load(wantedDrum);
    for (const zone of zones) if (!hasFailed) pools[zone].play(velocity);
    for (const zone of zones) pools[zone].refill();
  }

  return {
    load,
    release() {
      wantedDrum = null;
      releasePools();
    },
    setVolume(volume) {
      for (const zone of ZONES) pools[zone].setVolume(volume);
    },
    strike(zones) {
      const clockMs = clock.now();
      sound(zones, VELOCITY.full);
      for (const zone of zones) strikes.emit({ zone, clockMs });
    },
    audition: (zone, velocity) => sound([zone], velocity),
    onStrike: strikes.subscribe,
    onFailure: failures.subscribe,
  };
}
