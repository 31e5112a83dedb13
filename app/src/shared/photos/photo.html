<ion-icon aria-hidden="true" [icon]="placeholder" />
<!-- Keyed by id: an image that a virtual list reused would show the old photo until the new one came. -->
@for (photo of linked() ? [linked()!] : []; track photo.id) {
  <img
    #image
    decoding="async"
    draggable="false"
    [attr.crossorigin]="source.crossOrigin"
    [attr.loading]="eager() ? 'eager' : 'lazy'"
    [attr.fetchpriority]="eager() ? 'high' : null"
    [attr.sizes]="sizes()"
    [attr.srcset]="photo.srcset"
    [alt]="alt()"
    (load)="keep(photo.id, image)"
    (error)="hasFailed.set(true)"
  />
} @empty {
  @if (blobUrl(); as url) {
    <img draggable="false" [src]="url" [alt]="alt()" />
  }
}
