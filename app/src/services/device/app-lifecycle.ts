import { Injectable, signal } from '@angular/core';
import { App } from '@capacitor/app';
import { Subject } from 'rxjs';

@Injectable({ providedIn: 'root' })
export class AppLifecycle {
  private readonly inForeground = signal(true);

  readonly isActive = this.inForeground.asReadonly();
  readonly resumed = new Subject<void>();

  constructor() {
    void App.addListener('pause', () => this.inForeground.set(false));
    void App.addListener('resume', () => {
      this.inForeground.set(true);
      this.resumed.next();
    });
  }
}
