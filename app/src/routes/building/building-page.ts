import { Component, computed, inject, input } from '@angular/core';
import { ActivatedRoute, RouterLink } from '@angular/router';
import { IonIcon } from '@ionic/angular/ion-icon';
import { eyeOffOutline, shareOutline } from 'ionicons/icons';
import { map } from 'rxjs';
import type { Building } from '#shared/buildings/building';
import { unitsOnOffer } from '#shared/buildings/building-texts';
import { buildingsApi } from '#shared/buildings/buildings-api';
import { fullAddress } from '#shared/listings/headline';
import { screens } from '#shared/site/screens';
import { Api } from '../../services/api/api';
import { injectRead } from '../../services/api/read';
import { injectWrite } from '../../services/api/write';
import { Sharing } from '../../services/device/sharing';
import { Dialogs } from '../../services/overlays/dialogs';
import { rereadOnChange } from '../../services/reread-on-change';
import { BuildingFactRows } from '../../shared/buildings/building-fact-rows';
import { UnitRows } from '../../shared/buildings/unit-rows';
import { commonTexts } from '../../shared/language/common-texts';
import { injectLanguage, injectTexts } from '../../shared/language/current-language';
import { BackNavigation } from '../../shared/layout/back-navigation';
import { replaceFirstPaint } from '../../shared/layout/first-paint';
import { Page } from '../../shared/layout/page';
import { PinMap } from '../../shared/map/pin-map';
import { Gallery } from '../../shared/photos/gallery';
import { filterFrom, withinBuilding } from '../../shared/search/filter-url';
import { EmptyState } from '../../shared/states/empty-state';
import { ReadState } from '../../shared/states/read-state';
import { injectRenderSteps } from '../../utils/render-steps';
import { BuildingChanges } from './building-changes';
import { buildingPageTexts } from './building-page-texts';

@Component({
  selector: 'kv-building-page',
  templateUrl: './building-page.html',
  styleUrl: './building-page.scss',
  imports: [
    BuildingChanges,
    BuildingFactRows,
    EmptyState,
    Gallery,
    IonIcon,
    Page,
    PinMap,
    ReadState,
    RouterLink,
    UnitRows,
  ],
})
export class BuildingPage {
  private readonly api = inject(Api);
  private readonly sharing = inject(Sharing);
  private readonly dialogs = inject(Dialogs);
  private readonly back = inject(BackNavigation);
  private readonly language = injectLanguage();
  /** The search that led here. */
  private readonly query = withinBuilding(filterFrom(inject(ActivatedRoute).snapshot.queryParams));

  readonly id = input.required<string>();

  protected readonly t = injectTexts({ ...commonTexts, ...buildingPageTexts });
  protected readonly icons = { eyeOffOutline, shareOutline };
  protected readonly fullAddress = fullAddress;
  protected readonly writing = injectWrite();
  protected readonly read = injectRead(() =>
    this.api.call(buildingsApi.get, { params: { id: this.id() }, query: this.query }),
  );
  protected readonly step = injectRenderSteps(2, this.read.value);

  private readonly units = computed(() => this.read.value()?.units ?? []);
  private readonly published = computed(() => this.units().filter(({ status }) => status === 'published'));
  protected readonly isPublic = computed(() => this.published().length > 0);
  protected readonly onOffer = computed(() => unitsOnOffer(this.published(), this.language()));
  protected readonly sections = computed(() => {
    const matching = this.published().filter(({ isMatch }) => isMatch);
    const others = this.published().filter(({ isMatch }) => !isMatch);
    const isSplit = matching.length > 0 && others.length > 0;
    const sections = [
      { heading: isSplit ? 'matching' : 'units', units: matching },
      { heading: isSplit ? 'others' : 'units', units: others },
      { heading: 'unpublished', units: this.units().filter(({ status }) => status !== 'published') },
    ] as const;
    return sections.filter(({ units }) => units.length > 0);
  });

  constructor() {
    replaceFirstPaint(() => this.read.loading() || !!this.read.value()?.photos.length);
    // A curator decides on the version that they are reading.
    rereadOnChange(['listing'], () => this.read.value()?.actions.includes('approve') || this.read.reload());
  }

  protected share({ id, name }: Building): void {
    void this.sharing.shareLink({ title: name, path: screens.building(id) });
  }

  protected async delete(): Promise<void> {
    const { deleteTitle: title, delete: confirm } = this.t();
    if (!(await this.dialogs.confirm({ title, confirm, danger: true }))) return;
    const isDeleted = await this.writing.run(
      () => this.api.call(buildingsApi.delete, { params: { id: this.id() } }).pipe(map(() => true)),
      { retry: () => this.delete() },
    );
    if (isDeleted) this.back.goBack('/buildings');
  }
}
