.bar {
  align-items: center;
  background: var(--bar);
  color: var(--onBar);
  display: flex;
  flex-wrap: wrap;
  gap: 0 8px;
  min-height: 44px;
  padding: 0 10px;

  nav {
    display: flex;
    flex: 1 1 0;
    flex-wrap: wrap;
  }

  a {
    align-items: center;
    border-block: 3px solid transparent;
    color: inherit;
    display: flex;
    gap: 6px;
    min-height: 44px;
    padding: 0 14px;
    text-decoration: none;

    &:hover {
      border-bottom-color: currentColor;
    }

    &[aria-current] {
      border-bottom-color: var(--amber);
      font-weight: 600;
    }
  }

  :focus-visible {
    outline-color: var(--onBar);
    outline-offset: -2px;
  }
}

.brand {
  align-items: center;
  display: flex;
  font-size: 16px;
  font-weight: 700;
  gap: 6px;
  margin-right: 16px;

  img {
    width: 30px;
  }
}

.who {
  display: grid;
  line-height: 1.2;
  max-width: 240px;
  text-align: right;

  > * {
    color: inherit;
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
}

@media screen and (1000px <= width < 1240px) {
  .bar a {
    padding: 0 8px;
  }

  .who {
    max-width: 150px;
  }
}

@media screen and (width < 1000px) {
  .bar nav {
    flex: 1 0 100%;
    flex-wrap: nowrap;
    order: 1;
    overflow-x: auto;
    white-space: nowrap;
    width: 0;
  }

  .bar .brand {
    margin-right: auto;
  }
}

@media screen and (width < 720px) {
  .who {
    display: none;
  }
}
