<kv-page [heading]="t().title" back="/search" width="narrow">
  <form class="card" novalidate (submit)="submit($event)">
    <span class="logo"></span>
    @if (sentTo(); as email) {
      <h2>{{ t().checkMail }}</h2>
      <p class="muted">
        {{ isLong() ? t().longSentTo : t().sentTo }} <b class="user-text">{{ email }}</b>
      </p>
      <kv-text-field
        class="code"
        inputmode="numeric"
        autocomplete="one-time-code"
        [class.long]="isLong()"
        [field]="form.fields.code"
        [label]="t().code"
        [placeholder]="isLong() ? '0000 0000 0000 0000' : ''"
        [hint]="site()?.isDemo ? t().demoHint : isLong() ? t().whyLong : undefined"
        (input)="spaceLongCode($event)"
      />
      <button type="submit" class="btn primary" [disabled]="sending.disabled()">{{ t().signIn }}</button>
      <div class="cluster links">
        <button
          type="button"
          class="link"
          [disabled]="sending.disabled()"
          (click)="sendCode(isLong() ? t().latestWorks : t().sentAgain)"
        >
          {{ t().sendAgain }}
        </button>
        <button type="button" class="link" (click)="awaited.giveUp()">{{ t().changeEmail }}</button>
      </div>
    } @else {
      <h2>{{ t().heading }}</h2>
      <p class="muted">{{ t().why }}</p>
      <kv-text-field
        type="email"
        autocomplete="email"
        placeholder="name@example.ru"
        [field]="form.fields.email"
        [label]="t().email"
      />
      <button type="submit" class="btn primary" [disabled]="sending.disabled()">{{ t().sendCode }}</button>
    }
  </form>
</kv-page>
