import { Component, computed, inject } from '@angular/core';
import { injectTexts } from '../../shared/language/current-language';
import { CabinetCompany } from './cabinet-company';
import { CabinetList, type Scope } from './cabinet-list';

const texts = {
  label: { en: 'Whose listings', ru: 'Чьи объявления' },
  managed: { en: 'All that I manage', ru: 'Все, что я веду' },
  private: { en: 'My own', ru: 'Мои личные' },
  whole: { en: (name: string) => `All of ${name}`, ru: (name: string) => `Все: ${name}` },
};

/** Narrows a member's cabinet to their own listings, a company's or one colleague's. */
@Component({
  selector: 'kv-scope-picker',
  styles: `
    select {
      background-color: var(--kv-surface);
    }
    @media (min-width: 992px) {
      select {
        width: 13rem;
        min-height: 36px;
        padding-block: 4px;
        text-overflow: ellipsis;
      }
    }
  `,
  template: `
    <select #select class="control" [attr.aria-label]="t().label" (change)="choose(select.selectedIndex)">
      @for (option of options(); track $index) {
        <option [selected]="isChosen(option.scope)">{{ option.label }}</option>
      }
    </select>
  `,
})
export class ScopePicker {
  private readonly list = inject(CabinetList);
  private readonly company = inject(CabinetCompany);

  protected readonly t = injectTexts(texts);
  protected readonly options = computed((): { label: string; scope: Scope }[] => [
    { label: this.t().managed, scope: {} },
    { label: this.t().private, scope: { isPrivate: 'true' } },
    ...this.company
      .teams()
      .flatMap(({ id: companyId, name, members }) => [
        { label: this.t().whole(name), scope: { companyId } },
        ...members.map((member) => ({ label: member.name, scope: { companyId, ownerId: member.userId } })),
      ]),
  ]);

  protected isChosen(scope: Scope): boolean {
    return (['companyId', 'ownerId', 'isPrivate'] as const).every((name) => scope[name] === this.list.scope()[name]);
  }

  protected choose(index: number): void {
    this.list.scope.set(this.options()[index]?.scope ?? {});
  }
}
