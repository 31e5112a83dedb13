:host {
  display: block;
  container-type: inline-size;
}

.price {
  font-size: 1.625rem;
  display: flex;
  line-height: 2rem;
}

.all-in {
  margin-top: 0.375rem;
}

h2 {
  margin: 0.5rem 0 0.125rem;
  font-size: 1.0625rem;
  font-weight: 500;
  line-height: 1.375rem;
}

dl {
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem 1.5rem;
  margin: 0.75rem 0 0;

  div {
    display: flex;
    flex-direction: column-reverse;
  }
}

dd {
  font-weight: 700;
}
