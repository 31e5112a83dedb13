<form class="card" novalidate (submit)="$event.preventDefault(); pass()">
  @if (due() === 'enrol') {
    <h2>{{ t().enrol }}</h2>
    <p class="muted">{{ t().whyEnrol }}</p>
    <kv-read-state shape="text" [read]="offer" />
    @if (offered(); as offered) {
      <svg role="img" [attr.aria-label]="t().picture" [attr.viewBox]="offered.viewBox">
        <path [attr.d]="offered.path" />
      </svg>
      <a class="btn soft on-phone" [href]="offered.uri">{{ t().openApp }}</a>
      <p class="small muted">
        {{ t().key }} <code>{{ offered.key }}</code>
      </p>
    }
  } @else {
    <span class="logo"></span>
    <h2>{{ t().verify }}</h2>
    <p class="muted">{{ t().whyVerify }}</p>
  }
  <kv-code-field
    [field]="form.fields.code"
    [label]="t().code"
    [hint]="due() === 'verify' ? t().lost : undefined"
    (filled)="pass()"
  />
  <button type="submit" class="btn primary" [disabled]="sending.disabled()">{{ t().finish }}</button>
  <button type="button" class="btn plain" (click)="giveUp()">{{ t().signOut }}</button>
</form>
