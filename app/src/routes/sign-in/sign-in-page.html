<kv-page [heading]="t().title" back="/search" width="narrow">
  @if (secondFactor(); as due) {
    @defer (on immediate) {
      <kv-second-factor [due]="due" (passed)="enter($event)" />
    }
  } @else {
    <form class="card" novalidate (submit)="submit($event)">
      <span class="logo"></span>
      @if (awaited.value(); as sent) {
        <h2>{{ bySms() ? t().checkSms : t().checkMail }}</h2>
        <p class="muted">
          {{ isLong() ? t().longSentTo : t().sentTo }} <b class="user-text">{{ formatPhone(sent.identifier) }}</b>
        </p>
        <kv-code-field
          [field]="form.fields.code"
          [digits]="sent.digits"
          [bySms]="bySms()"
          [label]="bySms() ? t().smsCode : t().code"
          [hint]="site()?.isDemo ? t().demoHint : isLong() ? t().whyLong : undefined"
          (filled)="verify()"
        />
        <button type="submit" class="btn primary" [disabled]="sending.disabled()">{{ t().signIn }}</button>
        <div class="cluster links">
          <kv-resend-button
            [sent]="sent"
            [disabled]="sending.disabled()"
            (asked)="sendCode(isLong() ? t().latestWorks : t().sentAgain)"
          />
          <button type="button" class="link" (click)="awaited.giveUp()">
            {{ bySms() ? t().changePhone : t().changeEmail }}
          </button>
        </div>
      } @else {
        <h2>{{ t().heading }}</h2>
        <p class="muted">{{ bySms() ? t().whyBySms : t().why }}</p>
        <kv-way-in-field [method]="method()" [fields]="form.fields" />
        <button type="submit" class="btn primary" [disabled]="sending.disabled()">{{ t().sendCode }}</button>
        @if (site()?.hasPhoneSignIn || bySms()) {
          <button type="button" class="btn soft" (click)="switchMethod()">
            {{ bySms() ? t().useEmail : t().usePhone }}
          </button>
        }
      }
    </form>
    @if (site()?.isDemo && !awaited.value()) {
      @defer (on immediate) {
        <kv-demo-roles [disabled]="sending.disabled()" (chosen)="signInAs($event)" />
      }
    }
  }
</kv-page>
