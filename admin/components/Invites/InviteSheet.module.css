/* Paper is white in both themes. Two columns of four cards fit A4 and US Letter. */
.sheet {
  --ink: #1b1c1d;
  --secondary-ink: #55585a;
  --cut-line: 1px dashed #a9acae;

  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(88mm, 100%), 1fr));
  gap: 3mm;

  /* The page margin would clip a cut line that touches it. */
  padding-inline: 0.5mm;
  background: white;
  color: var(--ink);

  @media screen {
    padding: min(8mm, 3vw);
    border: 1px solid var(--color-outline-variant);
    border-radius: var(--mantine-radius-lg);
  }
}

.card {
  display: grid;
  grid-template: minmax(0, 1fr) auto / minmax(0, 1fr) auto;
  gap: 1mm;
  height: 61mm;
  padding: 4mm 2mm 4mm 5mm;
  border: var(--cut-line);
  border-radius: 3mm;
  break-inside: avoid;
  font-size: 8.5pt;
  line-height: 1.3;

  & p {
    margin: 0;
    color: var(--secondary-ink);
  }
}

.details {
  display: flex;
  flex-direction: column;
  gap: 2.5mm;
  padding-top: 3mm;
}

.production {
  display: flex;
  align-items: center;
  gap: 2mm;
  font-weight: 600;

  & span {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
}

.name {
  margin: 0;
  font-size: 15pt;
  line-height: 1.15;

  &[data-long="true"] {
    font-size: 10pt;
  }
}

.footer {
  grid-column: 1 / -1;
  font-size: 7.5pt;
  overflow-wrap: anywhere;
}
