@let photos = list().photos();
@let max = list().max;
<div class="field-head">
  <span>{{ label() }}</span>
  @if (max > 1) {
    <span>{{ t().countOf(photos.length, max) }}</span>
  }
</div>

<div
  class="tiles"
  cdkDropList
  cdkDropListOrientation="mixed"
  (cdkDropListDropped)="list().move($event.previousIndex, $event.currentIndex)"
>
  @for (photo of photos; track photo.key; let index = $index) {
    <div
      class="tile"
      role="group"
      cdkDrag
      [cdkDragStartDelay]="{ touch: 300, mouse: 0 }"
      [attr.aria-label]="t().photo(index + 1)"
      [attr.data-state]="photo.state"
    >
      <button
        type="button"
        class="picture"
        [disabled]="photos.length < 2 || !hasCover()"
        [attr.aria-label]="t().photo(index + 1)"
        [attr.aria-pressed]="chosenIndex() === index"
        (click)="chosenKey.set(chosenIndex() === index ? undefined : photo.key)"
      >
        @if (photo.previewUrl) {
          <img alt="" draggable="false" decoding="async" [src]="photo.previewUrl" />
        } @else {
          <kv-photo private [photoId]="photo.fileId" />
        }
      </button>
      @switch (photo.state) {
        @case ('preparing') {
          <progress [attr.aria-label]="t().uploading"></progress>
        }
        @case ('uploading') {
          <progress [attr.aria-label]="t().uploading" [value]="photo.progress ?? 0"></progress>
        }
        @case ('waiting') {
          <span class="chip waiting">{{ t().onDevice }}</span>
        }
        @case ('failed') {
          <button type="button" class="btn danger small" (click)="list().retry(photo.key)">{{ t().retry }}</button>
        }
        @default {
          @if (index === 0 && max > 1 && hasCover()) {
            <span class="chip action">{{ t().cover }}</span>
          }
        }
      }
      <button
        type="button"
        class="icon-btn raised"
        [attr.aria-label]="t().remove(index + 1)"
        (click)="list().remove(photo.key)"
      >
        <ion-icon aria-hidden="true" [icon]="icons.close" />
      </button>
    </div>
  }
  @if (photos.length < max) {
    <button type="button" class="btn soft add" (click)="list().add()">
      <ion-icon aria-hidden="true" [icon]="icons.cameraOutline" />
      {{ max > 1 ? t().add : t().addOne }}
    </button>
  }
</div>

@if (photos.length > 1 && hasCover()) {
  @if (chosenIndex() < 0) {
    <p class="field-hint">{{ t().hint }}</p>
  } @else {
    <div class="cluster">
      <button
        type="button"
        class="icon-btn"
        [disabled]="chosenIndex() === 0"
        [attr.aria-label]="t().earlier"
        data-repeats
        (click)="moveChosen(chosenIndex() - 1)"
      >
        <ion-icon aria-hidden="true" [icon]="icons.arrowBack" />
      </button>
      <button
        type="button"
        class="icon-btn"
        [disabled]="chosenIndex() === photos.length - 1"
        [attr.aria-label]="t().later"
        data-repeats
        (click)="moveChosen(chosenIndex() + 1)"
      >
        <ion-icon aria-hidden="true" [icon]="icons.arrowForward" />
      </button>
      <button type="button" class="btn soft small" [disabled]="chosenIndex() === 0" (click)="moveChosen(0)">
        {{ t().makeCover }}
      </button>
    </div>
  }
}

@for (photo of photos; track photo.key; let index = $index) {
  @if (photo.failure) {
    <p class="small text-danger" role="alert">{{ t().photo(index + 1) }}: {{ photo.failure }}</p>
  }
}
@for (notice of list().notices(); track notice) {
  <div class="card waiting" role="alert">
    <p class="user-text" [textContent]="explain(notice)"></p>
    @if (notice.kind === 'cameraDenied' || notice.kind === 'galleryDenied' || notice.kind === 'noCamera') {
      <div class="cluster">
        @if (notice.kind !== 'noCamera' && list().openSettings; as openSettings) {
          <button type="button" class="btn primary small" (click)="openSettings()">{{ t().openSettings }}</button>
        }
        <button type="button" class="btn plain small" (click)="list().add('gallery')">{{ t().gallery }}</button>
      </div>
    }
  </div>
}
<kv-field-problem [problem]="problem()" />
