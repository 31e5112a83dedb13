h2,
.name {
  display: flex;
  gap: 0.5rem;
  align-items: center;
}

.row {
  align-items: center;
}

ion-icon {
  --ionicon-stroke-width: 48px;
}

.when {
  display: grid;
}
