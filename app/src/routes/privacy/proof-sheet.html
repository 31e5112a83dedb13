<kv-sheet [heading]="request()?.heading ?? ''" [open]="isOpen()" (openChange)="$event || close()">
  @if (request(); as request) {
    <form class="stack" novalidate (submit)="$event.preventDefault(); submit()">
      @if (sent(); as code) {
        <p class="muted">
          {{ isLong() ? t().longSentTo : t().sentTo }} <b class="user-text">{{ formatPhone(code.identifier) }}</b>
        </p>
        <kv-code-field
          [field]="form.fields.code"
          [digits]="code.digits"
          [bySms]="bySms()"
          [label]="bySms() ? t().smsCode : t().code"
          (filled)="prove()"
        />
        <button type="submit" class="btn primary" [disabled]="sending.disabled()">{{ t().confirm }}</button>
        <div class="cluster">
          <kv-resend-button
            [sent]="code"
            [disabled]="sending.disabled()"
            (asked)="sendCode(code.identifier, isLong() ? t().latestWorks : t().sentAgain)"
          />
          <button type="button" class="link" (click)="sent.set(undefined)">{{ t().back }}</button>
        </div>
      } @else {
        <p class="muted">{{ request.why }}</p>
        @for (identifier of request.known; track identifier) {
          <button
            type="button"
            class="btn user-text"
            [class]="$first ? 'primary' : 'soft'"
            [disabled]="sending.disabled()"
            (click)="sendCode(identifier)"
          >
            {{ t().sendTo(formatPhone(identifier)) }}
          </button>
        }
        @if (request.typed; as typed) {
          <kv-way-in-field [method]="typed.method" [fields]="form.fields" />
          <button type="submit" class="btn primary" [disabled]="sending.disabled()">{{ t().sendCode }}</button>
        }
        @if (request.instead; as instead) {
          <button type="button" class="btn danger" [disabled]="sending.disabled()" (click)="close(); instead.run()">
            {{ instead.label }}
          </button>
        }
      }
    </form>
  }
</kv-sheet>
