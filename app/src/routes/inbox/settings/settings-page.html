<kv-page back="/inbox" [heading]="t().title">
  <kv-read-state [read]="stored" />
  @if (settings(); as chosen) {
    <kv-device-card />
    <kv-channel-table [muted]="chosen.muted" (chosen)="choose($event)" />
    <p class="small muted">{{ t().advice }}</p>

    <section class="card">
      <label class="tick">
        <input
          #details
          type="checkbox"
          [checked]="chosen.showsDetails"
          (change)="choose({ showsDetails: details.checked })"
        />
        <span>
          {{ t().showsDetails }}
          <span class="small muted">{{ t().detailsHint }}</span>
        </span>
      </label>
      <label class="tick">
        <input
          #quiet
          type="checkbox"
          [checked]="!!chosen.quietHours"
          (change)="setQuietHours(quiet.checked ? night : null)"
        />
        <span>
          {{ t().quietHours }}
          <span class="small muted">{{ t().quietHint }}</span>
        </span>
      </label>
      @if (chosen.quietHours; as hours) {
        <div class="hours">
          @for (end of ends; track end) {
            <div class="field">
              <label class="field-head" [for]="'quiet-' + end">{{ t()[end] }}</label>
              <select #select class="control" [id]="'quiet-' + end" (change)="moveEnd(hours, end, select.value)">
                @for (time of timesFor(hours, end); track time) {
                  <option [selected]="time === hours[end]">{{ time }}</option>
                }
              </select>
            </div>
          }
        </div>
        <p class="small muted">{{ t().zone(zoneName() ?? chosen.timeZone) }}</p>
      }
    </section>
  }
  @if (unsaved() && !saving.busy()) {
    <button slot="bar" type="button" class="btn primary" [disabled]="saving.disabled()" (click)="save()">
      {{ t().unsaved }}
    </button>
  }
</kv-page>
