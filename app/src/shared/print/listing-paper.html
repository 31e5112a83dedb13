@let shown = paper();
<p class="row muted small">
  <span class="truncate"><span class="logo"></span> {{ t().appName }}{{ caption() && ' · ' + caption() }}</span>
  <span>{{ folio() }}</span>
</p>
<div class="subject">
  <div class="grow">
    <h2 class="clamped">{{ shown.title }}</h2>
    <p>{{ shown.summary }}</p>
    <p class="muted clamped">{{ shown.address }}</p>
  </div>
  <div class="sum">
    <p class="price">
      <span class="fitted" [style.--letters]="shown.price.length">{{ shown.price }}</span>
    </p>
    <p class="muted small">{{ shown.perM2 }}</p>
  </div>
</div>
<div class="photos">
  @for (id of shown.pictures; track $index) {
    <kv-photo
      eager
      [photoId]="id"
      [sizes]="$first ? '1000px' : '500px'"
      [fit]="id === shown.plan ? 'contain' : 'cover'"
    />
  }
</div>
<div class="halves">
  <section>
    <h3>{{ t().costs }}</h3>
    @for (line of shown.costs; track $index) {
      <p class="row" [class.total]="line.isTotal">
        <span>{{ line.label }}</span><b>{{ line.value }}</b>
      </p>
    }
    @if (map(); as map) {
      <figure>
        <div class="map">
          <img [src]="map.url" [alt]="t().map" />
          <ion-icon aria-hidden="true" [icon]="pinIcon" />
        </div>
        <figcaption class="muted">{{ shown.isApproximate ? t().approximate + '. ' : '' }}{{ map.credit }}</figcaption>
      </figure>
    }
  </section>
  <section>
    <h3>{{ t().facts }}</h3>
    @for (line of shown.facts; track $index) {
      <p class="row">
        <span>{{ line.label }}</span><b>{{ line.value }}</b>
      </p>
    }
  </section>
</div>
<p class="description clamped">{{ shown.description }}</p>
@if (shown.notes.length > 0) {
  <div class="notes">
    <p class="clamped">
      @for (note of shown.notes; track $index) {
        <b>{{ note.name }}:</b> {{ note.text }}<br />
      }
    </p>
  </div>
}
<p class="row foot muted">
  <a class="truncate" [href]="shown.url">{{ shown.url }}</a><span>{{ t().asOf(today | date: 'dayYear') }}</span>
</p>
