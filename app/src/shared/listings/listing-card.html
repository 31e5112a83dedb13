@let card = listing();
@let line = lines();
<kv-photo
  [photoId]="card.photos[0]"
  [eager]="eager()"
  [sizes]="layout() === 'vertical' ? 'min(94vw, 450px)' : '200px'"
/>
<div class="text">
  <a [routerLink]="line.link" [queryParams]="line.isBuilding ? search() : null">
    <span class="prices">
      <span class="price"
        ><span class="fitted" [style.--letters]="line.price.length">{{ line.price }}</span></span
      >
      <span class="muted small">{{ line.perM2 }}</span>
    </span>
    <span class="summary">{{ line.summary }}</span>
    <span class="visually-hidden">{{ line.title }}</span>
  </a>
  @if (line.facts || line.metro) {
    <p class="facts truncate">
      <span>{{ line.facts }}</span><span class="metro muted">{{ line.metro }}</span>
    </p>
  }
  <p class="place muted">
    <span class="truncate">{{ line.place }}</span>
    @if (line.distance) {
      <span class="distance">&nbsp;· {{ line.distance }}</span>
    }
  </p>
  @if (line.note; as note) {
    <span class="chip truncate" [class]="note.tone">{{ note.text }}</span>
  }
</div>
<div class="badges">
  <kv-checked-badge [checks]="line.checks" />
  @if (line.offerer) {
    <span class="chip">{{ line.offerer }}</span>
  }
  @if (line.sample) {
    <span class="chip">{{ line.sample }}</span>
  }
</div>
@if (!line.isBuilding) {
  <kv-favourite-button [listingId]="card.id" />
}
