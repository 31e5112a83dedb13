@let listingId = editor.listingId();
<kv-page
  [heading]="isNew() ? t().newListing : t().editListing"
  [back]="listingId ? screens.submission(listingId) : '/account'"
  width="column"
>
  @switch (view()) {
    @case ('loading') {
      <kv-read-state [read]="editor.source.read" shape="text" />
    }
    @case ('gone') {
      <kv-empty-state [icon]="icons.searchOutline" [heading]="t().notFound">
        <a class="btn primary" routerLink="/account">{{ t().toAccount }}</a>
      </kv-empty-state>
    }
    @case ('signedOut') {
      <kv-sign-in-invite [icon]="icons.lockClosedOutline" [heading]="t().signedOut" />
    }
    @case ('locked') {
      <kv-empty-state [icon]="icons.lockClosedOutline" [heading]="t().locked">
        <button type="button" class="btn primary" (click)="showStatus(listingId ?? '')">{{ t().toStatus }}</button>
      </kv-empty-state>
    }
    @case ('otherTab') {
      <kv-empty-state [icon]="icons.lockClosedOutline" [heading]="t().otherTab" [text]="t().otherTabText">
        <button type="button" class="btn primary" (click)="editor.takeBack()">{{ t().continueHere }}</button>
      </kv-empty-state>
    }
    @case ('form') {
      <div class="stack" [inert]="sending.busy()">
        @if (!online()) {
          <p class="card waiting small">{{ t().offline }}</p>
        }
        @if (editor.wasRestored() && editor.hasChanges()) {
          <div class="card restored">
            <span class="grow small">{{ t().restored }}</span>
            <button type="button" class="btn plain small" (click)="discard()">{{ t().discard }}</button>
          </div>
        }
        @if (!editor.wasRestored() && draftId(); as draftId) {
          <kv-unfinished-drafts [except]="draftId" />
        }
        @if (editor.base()?.curatorRemark; as remark) {
          <section class="card waiting">
            <h2>{{ editor.base()?.status === 'returned' ? t().returned : t().archived }}</h2>
            <p class="user-text">{{ remark }}</p>
            @if (remarkCount()) {
              <p class="small">{{ t().markedFields(remarkCount()) }}</p>
            }
          </section>
        }

        @if (isMember()) {
          <section class="card"><kv-offerer-field /></section>
        }
        <section class="card stack">
          <kv-fact-field name="dealKind" />
          <kv-fact-field name="type" />
          <div class="columns">
            <kv-fact-field name="areaM2" />
            <kv-fact-field name="floor" [hint]="t().floorHint" />
          </div>
          <kv-price-field />
        </section>

        <section class="card">
          <kv-photo-editor
            [list]="editor.photos"
            [label]="labels.photos | text"
            [problem]="form.fields.photos.problem()"
          />
          <kv-field-remark [names]="['photos']" />
        </section>

        <section class="card">
          <kv-building-field />
          @if (!form.value().buildingId) {
            <kv-address-picker
              [value]="form.value()"
              [problems]="{
                address: form.fields.address.problem(),
                city: form.fields.city.problem(),
                point: form.fields.lat.problem(),
                coordinates: form.fields.lon.problem(),
              }"
              (changed)="form.patch($event)"
              (unreadable)="form.fields.lon.setUnreadable($event)"
            />
          }
          <kv-field-remark [names]="['address', 'city', 'lat', 'lon', 'pointSource']" />
        </section>

        <section class="card stack">
          <kv-fact-field name="title" [placeholder]="t().titleExample" />
          <kv-fact-field name="description" [hint]="t().descriptionHint" />
        </section>

        <div>
          <h2 class="section-title">{{ t().optional }}</h2>
          <p class="muted small intro">{{ t().optionalHint }}</p>
        </div>
        @for (section of sections(); track section.group) {
          <kv-optional-section [heading]="t()[section.heading]" [names]="section.names">
            <div class="fields">
              @for (name of section.names; track name) {
                <kv-fact-field [name]="name" [optional]="true" />
              }
            </div>
          </kv-optional-section>
        }
        <kv-optional-section [heading]="labels.floorPlan | text" [names]="['floorPlan']">
          <kv-photo-editor
            [list]="editor.floorPlan"
            [label]="labels.floorPlan | text"
            [problem]="form.fields.floorPlan.problem()"
          />
          <kv-field-remark [names]="['floorPlan']" />
        </kv-optional-section>
        @if (!isMember()) {
          <kv-optional-section [heading]="t().offerer" [names]="['offeredBy']"
            ><kv-offerer-field
          /></kv-optional-section>
        }
        <kv-evidence-card [listingId]="listingId" [requireId]="requireId" />
      </div>
    }
  }

  @if (view() === 'form') {
    <button slot="bar" type="button" class="btn soft" [disabled]="sending.busy()" (click)="saveDraft()">
      {{ t().saveDraft }}
    </button>
  }
  @if (view() === 'form') {
    <button slot="bar" type="button" class="btn primary" [disabled]="sending.disabled()" (click)="submit()">
      {{ t().submit }}
    </button>
  }
</kv-page>
