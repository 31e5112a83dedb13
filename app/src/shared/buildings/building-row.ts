import { Component, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import type { BuildingSummary } from '#shared/buildings/building';
import { fullAddress } from '#shared/listings/headline';
import { screens } from '#shared/site/screens';
import { StatusChip } from '../listings/status-chip';
import { Photo } from '../photos/photo';

/** A building in its owner's or a curator's list. */
@Component({
  selector: 'kv-building-row',
  imports: [RouterLink, Photo, StatusChip],
  styleUrl: '../listings/my-listing-row.scss',
  template: `
    @let shown = building();
    <a class="list-row" [routerLink]="screens.building(shown.id)">
      <span class="cover">
        @if (shown.photos[0]; as photoId) {
          <kv-photo [photoId]="photoId" sizes="64px" private />
        }
      </span>
      <span class="lines">
        <b class="clamped">{{ shown.name }}</b>
        <span class="muted small truncate">{{ fullAddress(shown) }}</span>
        <span class="cluster"><kv-status-chip [status]="shown.status" /></span>
      </span>
    </a>
  `,
})
export class BuildingRow {
  readonly building = input.required<BuildingSummary>();

  protected readonly screens = screens;
  protected readonly fullAddress = fullAddress;
}
