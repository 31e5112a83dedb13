import { CdkDrag, CdkDropList } from '@angular/cdk/drag-drop';
import { Component, computed, input, signal } from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import { arrowBack, arrowForward, cameraOutline, close } from 'ionicons/icons';
import { FieldProblem } from '../forms/field-problem';
import type { Problem } from '../forms/form';
import { injectTexts } from '../language/current-language';
import type { EditablePhotos, PhotoNotice } from './editable-photos';
import { Photo } from './photo';
import { photoEditorTexts } from './photo-editor-texts';

/** Adds, orders and removes photos. Dragging reorders them, and so do buttons, for those who cannot drag. */
@Component({
  selector: 'kv-photo-editor',
  imports: [CdkDropList, CdkDrag, IonIcon, Photo, FieldProblem],
  templateUrl: './photo-editor.html',
  styleUrl: './photo-editor.scss',
  host: {
    class: 'field',
    role: 'group',
    '[attr.aria-label]': 'label()',
    '(dragover)': '$event.preventDefault()',
    '(drop)': 'takeDropped($event)',
  },
})
export class PhotoEditor {
  readonly list = input.required<EditablePhotos>();
  readonly label = input.required<string>();
  /** The first photo stands for the rest. */
  readonly hasCover = input(true);
  readonly problem = input<Problem | null>();

  protected readonly t = injectTexts(photoEditorTexts);
  protected readonly icons = { arrowBack, arrowForward, cameraOutline, close };
  protected readonly chosenKey = signal<string | undefined>(undefined);
  protected readonly chosenIndex = computed(() =>
    this.list()
      .photos()
      .findIndex(({ key }) => key === this.chosenKey()),
  );

  protected moveChosen(to: number): void {
    this.list().move(this.chosenIndex(), to);
  }

  protected takeDropped(event: DragEvent): void {
    event.preventDefault();
    void this.list().addFiles([...(event.dataTransfer?.files ?? [])]);
  }

  protected explain(notice: PhotoNotice): string {
    if (notice.kind === 'undecodable') return this.t().undecodable(notice.name, notice.format);
    if (notice.kind === 'lost') return this.t().lost(notice.name);
    return notice.kind === 'tooMany' ? this.t().tooMany(this.list().max) : this.t()[notice.kind];
  }
}
