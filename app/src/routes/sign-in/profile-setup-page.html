<kv-page [heading]="isAgain ? t().consentTitle : t().title" back="/search" width="narrow">
  <form class="card" novalidate (submit)="save($event)">
    <h2>{{ isAgain ? t().consentHeading : t().heading }}</h2>
    <p class="muted">{{ isAgain ? t().whyAgain : t().why }}</p>
    @if (!isAgain) {
      <kv-contact-fields [fields]="form.fields" />
    }
    <kv-checkbox-field [field]="form.fields.consent">{{ t().consent }}</kv-checkbox-field>
    @if (site.value()?.consentUrl; as url) {
      <a class="link" target="_blank" rel="noopener" [href]="url">{{ t().consentText }}</a>
    }
    @if (site.value()?.policyUrl; as url) {
      <a class="link" target="_blank" rel="noopener" [href]="url">{{ t().policy }}</a>
    }
    @if (site.value()?.termsUrl; as url) {
      <a class="link" target="_blank" rel="noopener" [href]="url">{{ t().terms }}</a>
    }
    <button type="submit" class="btn primary" [disabled]="saving.disabled()">{{ t().finish }}</button>
    @if (isAgain) {
      <a class="btn plain" routerLink="/privacy">{{ t().leave }}</a>
    }
  </form>
  @if (isNewByPhone) {
    <section class="card">
      <p class="small muted">{{ t().hadAccount }}</p>
      <button type="button" class="btn soft" [disabled]="saving.disabled()" (click)="giveNumberBack()">
        {{ t().useOld }}
      </button>
    </section>
  }
</kv-page>
