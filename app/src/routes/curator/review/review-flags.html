<h3>{{ t().flags }}</h3>
<ul class="stack">
  @for (flag of flags(); track $index) {
    <li>
      <b class="text-waiting">{{ t()[flag.kind] }}</b>
      @switch (flag.kind) {
        @case ('duplicate') {
          <p>
            <a class="link" [routerLink]="['/curator/submissions', flag.listingId]">{{ flag.title }}</a>
          </p>
          <p class="muted small">{{ statusNames[flag.status] | text }} · {{ reasonsOf(flag) }}</p>
        }
        @case ('price_outlier') {
          <p>
            {{
              t().againstMedian(
                listing().pricePerM2 ?? 0 | pricePerM2,
                flag.medianPerM2 | pricePerM2,
                flag.similarCount
              )
            }}
            @if (flag.likelyUnit; as unit) {
              {{ t()[unit] }}
            }
          </p>
        }
        @case ('contacts_in_text') {
          <p>
            {{ labels[flag.field] | text }}: <b>{{ flag.contacts.join(', ') }}</b>
          </p>
        }
        @case ('far_from_address') {
          <p>{{ t().houseIsAway(flag.house, flag.distanceM | number) }}</p>
        }
        @case ('understated_walk') {
          <p>{{ t().walkIs(flag.station, flag.statedMinutes, flag.minutes) }}</p>
        }
        @case ('manual_pin') {
          <p>{{ t().comparePin }}</p>
        }
      }
    </li>
  }
</ul>
