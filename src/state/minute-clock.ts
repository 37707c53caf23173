import { compareStructural, observable, runInAction, type IObservableValue } from 'mobx';

import { floorToMinute, MINUTE_MS, type Instant } from '@/domain/time';
import type { Clock } from '@/ports/clock';
import type { DeviceLocale, LocaleProvider } from '@/ports/locale-provider';

/** The app's one tick: the current minute, and the device locale, which changes with travel. */
export class MinuteClock {
  private readonly minute: IObservableValue<Instant>;
  private readonly deviceLocale: IObservableValue<DeviceLocale>;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly clock: Clock,
    private readonly localeProvider: LocaleProvider,
  ) {
    this.minute = observable.box(floorToMinute(clock.getNow()));
    this.deviceLocale = observable.box(localeProvider.getLocale(), {
      deep: false,
      equals: compareStructural,
    });
  }

  get now(): Instant {
    return this.minute.get();
  }

  get locale(): DeviceLocale {
    return this.deviceLocale.get();
  }

  /** Reads the time at once, and again at the start of each minute until `stopTicking`. */
  refreshTime(): void {
    const now = this.clock.getNow();
    runInAction(() => {
      this.minute.set(floorToMinute(now));
      this.deviceLocale.set(this.localeProvider.getLocale());
    });
    this.stopTicking();
    this.timer = setTimeout(() => this.refreshTime(), floorToMinute(now) + MINUTE_MS - now);
  }

  stopTicking(): void {
    clearTimeout(this.timer);
  }
}
