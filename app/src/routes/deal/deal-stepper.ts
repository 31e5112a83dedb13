import { Component, computed, input } from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import { checkmark } from 'ionicons/icons';
import { stageNames } from '#shared/deals/deal-texts';
import { DEAL_PATH, type DealStage } from '#shared/deals/deal-workflow';
import type { Text } from '#shared/language/language';
import { injectTexts } from '../../shared/language/current-language';
import { TextPipe } from '../../shared/language/pipes';

const texts = { stages: { en: 'Stages', ru: 'Этапы' }, next: { en: 'next:', ru: 'дальше:' } };

const COMES_NEXT: Partial<Record<DealStage, Text>> = {
  requested: { en: 'a curator joins', ru: 'подключится куратор' },
  curator_assigned: { en: 'documents', ru: 'документы' },
  documents_check: { en: 'the appointment', ru: 'встреча' },
  appointment_set: { en: 'the signing', ru: 'подписание' },
  signed: { en: 'the handover', ru: 'передача помещения' },
};

@Component({
  selector: 'kv-deal-stepper',
  imports: [IonIcon, TextPipe],
  styleUrl: './deal-stepper.scss',
  template: `
    <ol [attr.aria-label]="t().stages">
      @for (each of path; track each) {
        <li [class.passed]="$index < reached()" [attr.aria-current]="each === stage() ? 'step' : null">
          <span class="dot" aria-hidden="true">
            @if ($index < reached()) {
              <ion-icon [icon]="tick" />
            } @else {
              {{ $index + 1 }}
            }
          </span>
          <span class="name" aria-hidden="true">{{ names[each] | text }}</span>
          <span class="visually-hidden">{{ names[each] | text }}</span>
        </li>
      }
    </ol>
    <p class="small">
      @if (stage(); as stage) {
        <b>{{ names[stage] | text }}</b>
        @if (comesNext[stage]; as next) {
          <span class="muted"> · {{ t().next }} {{ next | text }}</span>
        }
      }
    </p>
    <span class="visually-hidden" role="status">
      @if (stage(); as stage) {
        {{ names[stage] | text }}
      }
    </span>
  `,
})
export class DealStepper {
  readonly stage = input.required<DealStage | undefined>();

  protected readonly t = injectTexts(texts);
  protected readonly path = DEAL_PATH;
  protected readonly names = stageNames;
  protected readonly comesNext = COMES_NEXT;
  protected readonly tick = checkmark;
  protected readonly reached = computed(() =>
    this.stage() === 'completed' ? DEAL_PATH.length : DEAL_PATH.findIndex((each) => each === this.stage()),
  );
}
