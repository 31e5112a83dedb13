@let shown = import();
@if (companies().length > 0) {
  <kv-holder-field class="card" [field]="companyId" [companies]="companies()" />
}
@if (shown.options.companyId && shown.unknownAgents?.length) {
  <kv-unknown-agents [inviting]="inviting" [companyId]="shown.options.companyId" [agents]="shown.unknownAgents ?? []" />
}
<kv-import-source [import]="shown" />
@if (shown.layouts.length > 0) {
  <kv-import-columns [layouts]="shown.layouts" />
}

@if (shown.groupable; as groupable) {
  <section class="card">
    <h2>{{ t().buildings }}</h2>
    <p class="muted small">{{ t().buildingsHint }}</p>
    <kv-checkbox-field [field]="groupByAddress">{{
      t().groupByAddress(groupable.rowCount, groupable.buildingCount)
    }}</kv-checkbox-field>
  </section>
}

<section class="card">
  <h2>{{ t().defaults }}</h2>
  <div class="columns">
    <kv-select-field [field]="type" [label]="labels().type" [options]="types" [emptyLabel]="t().notChosen" />
    <kv-select-field
      [field]="dealKind"
      [label]="labels().dealKind"
      [options]="dealKinds"
      [emptyLabel]="t().notChosen"
    />
  </div>
  <kv-select-field [field]="rentUnit" [label]="t().rentUnit" [options]="rentUnits" [emptyLabel]="t().notChosen" />
</section>

<section class="card">
  <h2>{{ t().photos }}</h2>
  @if (shown.archivePhotos > 0) {
    <span class="chip done">{{ t().inArchive(shown.archivePhotos) }}</span>
  }
  <p class="muted small">{{ t().photosHint }}</p>
  <button class="btn" [disabled]="current.disabled()" (click)="current.chooseArchive(shown)">
    {{ shown.archivePhotos > 0 ? t().replaceArchive : t().addArchive }}
  </button>
  @if (shown.photoRemovalCount > 0) {
    <kv-checkbox-field [field]="replacePhotos">{{ t().replacePhotos(shown.photoRemovalCount) }}</kv-checkbox-field>
  }
  @if (shown.linkedPhotoRows > 0) {
    <kv-checkbox-field [field]="fetchPhotos">{{ t().fetchPhotos(shown.linkedPhotoRows) }}</kv-checkbox-field>
  }
</section>
