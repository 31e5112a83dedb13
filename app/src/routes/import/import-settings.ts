import { Component, computed, inject, input } from '@angular/core';
import type { Import } from '#shared/imports/import';
import { factLabels } from '#shared/listings/fact-texts';
import { dealKindNames, typeNames } from '#shared/listings/listing-texts';
import { injectAgentInviting } from '../../services/agent-inviting';
import { Session } from '../../services/session/session';
import { CheckboxField } from '../../shared/forms/checkbox-field';
import { optionsOf } from '../../shared/forms/options';
import { SelectField } from '../../shared/forms/select-field';
import { HolderField, holderOptions } from '../../shared/imports/holder-field';
import { UnknownAgents } from '../../shared/imports/unknown-agents';
import { injectTexts } from '../../shared/language/current-language';
import { CurrentImport } from './current-import';
import { ImportColumns } from './import-columns';
import { ImportSourceCard } from './import-source';
import { importTexts, rentUnitNames } from './import-texts';

/** What the user may tell the import before it starts. */
@Component({
  selector: 'kv-import-settings',
  imports: [SelectField, CheckboxField, HolderField, UnknownAgents, ImportColumns, ImportSourceCard],
  host: { class: 'stack' },
  templateUrl: './import-settings.html',
})
export class ImportSettings {
  private readonly session = inject(Session);
  readonly import = input.required<Import>();
  protected readonly current = inject(CurrentImport);
  protected readonly inviting = injectAgentInviting(() =>
    this.import().unknownAgents?.length ? this.import().options.companyId : null,
  );
  protected readonly t = injectTexts(importTexts);
  protected readonly labels = injectTexts(factLabels);

  protected readonly companies = computed(() => holderOptions(this.session.user()?.memberships));
  protected readonly companyId = this.current.option('companyId');
  protected readonly type = this.current.option('type');
  protected readonly dealKind = this.current.option('dealKind');
  protected readonly rentUnit = this.current.option('rentUnit');
  protected readonly groupByAddress = this.current.option('groupByAddress');
  protected readonly fetchPhotos = this.current.option('fetchPhotos');
  protected readonly replacePhotos = this.current.option('replacePhotos');
  protected readonly types = optionsOf(typeNames);
  protected readonly dealKinds = optionsOf(dealKindNames);
  protected readonly rentUnits = optionsOf(rentUnitNames);
}
