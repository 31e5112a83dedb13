import { Component, inject, input } from '@angular/core';
import { Router } from '@angular/router';
import { commonTexts } from '../language/common-texts';
import { injectTexts } from '../language/current-language';
import { EmptyState } from './empty-state';

/** What a guest sees on a tab that needs an account. */
@Component({
  selector: 'kv-sign-in-invite',
  imports: [EmptyState],
  template: `
    <kv-empty-state [icon]="icon()" [heading]="heading()" [text]="text()">
      <button type="button" class="btn primary" (click)="signIn()">{{ t().signIn }}</button>
    </kv-empty-state>
  `,
})
export class SignInInvite {
  readonly icon = input<string>();
  readonly heading = input.required<string>();
  readonly text = input<string>();

  private readonly router = inject(Router);

  protected readonly t = injectTexts(commonTexts);

  protected signIn(): void {
    void this.router.navigate(['/sign-in'], { queryParams: { next: this.router.url } });
  }
}
