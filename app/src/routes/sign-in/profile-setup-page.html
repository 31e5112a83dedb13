<kv-page [heading]="t().title" back="/search" width="narrow">
  <form class="card" novalidate (submit)="save($event)">
    <h2>{{ t().heading }}</h2>
    <p class="muted">{{ t().why }}</p>
    <kv-contact-fields [fields]="form.fields" />
    <kv-checkbox-field [field]="form.fields.consent">{{ t().consent }}</kv-checkbox-field>
    @if (site()?.policyUrl; as url) {
      <a class="link" target="_blank" rel="noopener" [href]="url">{{ t().policy }}</a>
    }
    @if (site()?.termsUrl; as url) {
      <a class="link" target="_blank" rel="noopener" [href]="url">{{ t().terms }}</a>
    }
    <button type="submit" class="btn primary" [disabled]="saving.disabled()">{{ t().finish }}</button>
  </form>
</kv-page>
