<h2>{{ t().contract }}</h2>
<p class="small muted">{{ t().about }}</p>
@if (staleness(); as cause) {
  <p class="card waiting small" role="status">
    <span
      ><b>{{ t().outdated }}</b> {{ cause }}</span
    >
  </p>
}
<kv-read-state [read]="status" shape="rows" />
<div class="sides">
  @for (row of sides(); track row.side) {
    <button type="button" class="list-row" [disabled]="!row.isMine && !row.details" (click)="openSide(row.side)">
      <span class="grow">
        {{ row.role }}
        @if (row.details?.name; as name) {
          <span class="small muted truncate">{{ name }}</span>
        }
      </span>
      <span class="chip" [class]="row.tone">{{ row.state }}</span>
    </button>
  }
</div>
<div class="cluster">
  <button type="button" class="btn small" [disabled]="downloading.disabled()" (click)="download()">
    {{ t().download }}
  </button>
  @if (deal().actions.includes('fileContract') && (!isFiled() || staleness())) {
    <button type="button" class="btn small soft" [disabled]="room.disabled()" (click)="file()">
      {{ isFiled() ? t().fileAgain : t().file }}
    </button>
  }
</div>

<kv-details-sheet
  [isAgent]="deal().party === 'owner' && deal().listing.offeredBy === 'agent'"
  (saved)="status.set($event)"
/>
<kv-sheet [(open)]="isViewing" [heading]="viewed()?.role ?? ''">
  @if (viewed()?.details; as details) {
    <kv-details-view [details]="details" />
  }
</kv-sheet>
