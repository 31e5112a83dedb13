@let shown = current.value();
@let uploaded = current.uploaded();
<kv-page
  [heading]="t().title"
  back="/cabinet"
  [width]="shown ? 'wide' : 'column'"
  [refresh]="current.read.reload"
  [endless]="!!shown"
>
  @if (shown) {
    <a slot="actions" class="btn small" routerLink="/feeds">{{ t().feeds }}</a>
  }
  @if (uploaded !== undefined) {
    <div slot="header" class="stack sending" role="status">
      <b>{{ uploaded < 1 ? t().uploading : t().reading }}</b>
      <kv-progress-bar [share]="uploaded" [label]="t().uploading" />
    </div>
  }
  @if (current.refusal(); as refusal) {
    <p slot="header" class="card danger user-text" role="alert">{{ refusal }}</p>
  }

  @if (shown === undefined) {
    <kv-read-state [read]="current.read" />
  } @else if (shown === null) {
    <kv-import-intro />
  } @else {
    <div class="split">
      <div class="stack" [class.pinned]="shown.state !== 'preview'">
        @if (!current.isRunning()) {
          <kv-import-attention [import]="shown" (rowsWanted)="rows.showAttention()" />
        }
        <kv-import-status [import]="shown" />
        @if (shown.state === 'preview') {
          <kv-import-settings [import]="shown" />
        }
      </div>
      <div class="stack">
        @if (shown.missingCount > 0 && shown.state === 'done') {
          <kv-missing-listings [importId]="shown.id" />
        }
        <kv-import-rows #rows [import]="shown" />
      </div>
    </div>
  }

  @if (shown?.state === 'done') {
    <a slot="bar" class="btn" routerLink="/cabinet" [class.primary]="!shown?.readyCount">{{ t().myListings }}</a>
  }
  @if (shown && shown.state === 'done' && shown.readyCount > 0) {
    <button slot="bar" class="btn primary" [disabled]="current.disabled()" (click)="current.take('submit', shown)">
      {{ t().submit(shown.readyCount) }}
    </button>
  }
  @if (shown && (shown.state === 'preview' || shown.state === 'stopped')) {
    <button slot="bar" class="btn primary" [disabled]="current.disabled()" (click)="current.start(shown)">
      {{ shown.state === 'stopped' ? t().resume : toWrite() > 0 ? t().start(toWrite()) : finishLabel() }}
    </button>
  }
  @if (shown && current.isRunning()) {
    <button slot="bar" class="btn" [disabled]="current.disabled()" (click)="current.take('stop', shown)">
      {{ t().stop }}
    </button>
  }
</kv-page>
