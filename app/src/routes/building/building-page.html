@let building = read.value();
<kv-page back="/search" width="wide" [heading]="building?.name ?? t().building" [refresh]="read.reload">
  @if (building && isPublic()) {
    <button slot="actions" type="button" class="icon-btn" [attr.aria-label]="t().share" (click)="share(building)">
      <ion-icon aria-hidden="true" [icon]="icons.shareOutline" />
    </button>
  }

  @if (building) {
    @if (building.approvedFacts) {
      <kv-building-changes [building]="building" (outdated)="read.reload()" />
    } @else if (!isPublic()) {
      <p class="card waiting">{{ building.status === 'draft' ? t().draft : t().hidden }}</p>
    }
    <div class="layout">
      <section class="card flush head">
        @if (building.photos.length > 0) {
          <kv-gallery
            [photoIds]="building.photos"
            [label]="building.name"
            [private]="!isPublic() || !!building.approvedFacts"
          />
        }
        <div class="lead">
          @if (isPublic()) {
            <b>{{ onOffer() }}</b>
          }
          <p class="muted user-text">{{ fullAddress(building) }}</p>
        </div>
      </section>

      @if (sections().length > 0) {
        <div class="stack units">
          @for (section of step() ? sections() : []; track section.heading) {
            <section class="card flush">
              <h2>{{ t()[section.heading] }}</h2>
              <kv-unit-rows [units]="section.units" />
            </section>
          }
        </div>
      }

      @if (step() >= 2) {
        <div class="stack">
          <section class="card">
            <h2>{{ t().about }}</h2>
            <kv-building-fact-rows [facts]="building" />
            <kv-pin-map [point]="building" [label]="building.address" [approximate]="building.pointSource === 'town'" />
          </section>
          @if (building.actions.includes('delete')) {
            <button type="button" class="btn plain text-danger" [disabled]="writing.disabled()" (click)="delete()">
              {{ t().delete }}
            </button>
          }
        </div>
      }
    </div>
  } @else if (read.failure()?.status === 404) {
    <kv-empty-state [icon]="icons.eyeOffOutline" [heading]="t().gone">
      <a class="btn primary" routerLink="/search">{{ t().toSearch }}</a>
    </kv-empty-state>
  } @else {
    <kv-read-state shape="cards" [read]="read" />
  }

  @if (building?.actions?.includes('edit')) {
    <a slot="bar" class="btn soft" [routerLink]="['/submissions/buildings', id(), 'edit']">{{ t().edit }}</a>
  }
  @if (building?.actions?.includes('add_unit')) {
    <a slot="bar" class="btn primary" [routerLink]="['/submissions/buildings', id(), 'unit']">{{ t().addUnit }}</a>
  }
</kv-page>
