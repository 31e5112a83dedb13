$thumb: 28px;

@mixin thumb {
  box-sizing: border-box;
  width: $thumb;
  height: $thumb;
  pointer-events: auto;
  cursor: grab;
  background: var(--kv-surface);
  border: 2px solid var(--kv-action);
  border-radius: 50%;
  box-shadow: var(--kv-shadow);
  appearance: none;
}

fieldset {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}

legend {
  margin-bottom: 0.25rem;
  padding: 0;
  font-weight: 700;
}

p {
  margin: 0 0 0.375rem;
}

.histogram {
  position: relative;
  height: 72px;
}

.bars {
  display: flex;
  gap: 2px;
  align-items: end;
  height: 52px;
  margin: 0 calc($thumb / 2);
  border-bottom: 2px solid var(--kv-line);

  span {
    flex: 1;
    background: var(--kv-line);
    border-radius: 3px 3px 0 0;
    transition: height 0.2s;
  }

  .some {
    min-height: 3px;
  }

  .chosen {
    background: var(--kv-action);
  }
}

// The two sliders lie on one track, and only their thumbs take the pointer.
input {
  position: absolute;
  top: 29px;
  width: 100%;
  height: 44px;
  margin: 0;
  pointer-events: none;
  background: none;
  appearance: none;

  &::-webkit-slider-thumb {
    @include thumb;
  }

  &::-moz-range-thumb {
    @include thumb;
  }
}

.long {
  grid-template-columns: repeat(auto-fit, minmax(min(12rem, 100%), 1fr));
}
