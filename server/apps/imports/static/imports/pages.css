.import-page {
  --import-border: 1px solid var(--color-base-200);
  display: grid;
  gap: 1.5rem;
  grid-template-columns: minmax(0, 1fr);
  max-width: 64rem;
}
.dark .import-page {
  --import-border: 1px solid var(--color-base-800);
}
.import-fields {
  column-gap: 1.5rem;
  display: grid;
}
@media (min-width: 48rem) {
  .import-fields {
    grid-template-columns: repeat(3, minmax(0, 1fr));
  }
  .import-wide-field {
    grid-column: span 2;
  }
}
.import-counts {
  display: grid;
  gap: 1rem;
  grid-template-columns: repeat(auto-fit, minmax(7rem, 1fr));
  margin: 1.5rem 0;
}
.import-counts > div {
  border: var(--import-border);
  border-radius: var(--border-radius);
  padding: 0.75rem 1rem;
}
.import-counts dd {
  font-size: 1.5rem;
  font-weight: 600;
  line-height: 2rem;
}
.import-progress {
  margin: 1.25rem 0 0.75rem;
}
.import-table {
  margin: -1.5rem;
  width: calc(100% + 3rem);
}
.import-table :is(th, td) {
  overflow-wrap: break-word;
  padding: 0.625rem 1.5rem;
  text-align: left;
  vertical-align: top;
}
.import-table td {
  border-top: var(--import-border);
}
.import-entries {
  table-layout: fixed;
}
.import-entries th:not(:last-child) {
  width: 20%;
}
.import-entries th:first-child {
  width: 6rem;
}
