body {
  display: flex;
  height: 100vh;
  margin: 0;
  overflow: hidden;
}

#phone {
  display: flex;
  flex: 1;
  min-width: 0;
  overflow: clip;
}

#phone * {
  scrollbar-width: none;
}

/*
 * A covered screen keeps its layout, as on a phone. With `display: none`, FlashList measures each
 * row as 0 px high and mounts all of them.
 */
#phone [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

#panel {
  display: none;
}

/* A narrow window shows the app alone, as a phone does. */
@media (min-width: 800px) {
  body {
    align-items: center;
    justify-content: center;
    gap: 32px;
    background: #d9e0e7;
  }

  #phone {
    flex: none;
    width: 390px;
    height: min(844px, 100vh - 32px);
    border-radius: 28px;
    box-shadow: 0 12px 40px #233e5540;
  }

  #panel {
    display: block;
    width: 340px;
    height: min(844px, 100vh - 32px);
    overflow-y: auto;
    color: #111827;
    font: 13px 'Mulish-Regular';
  }
}

#panel section {
  display: grid;
  gap: 8px;
  margin-bottom: 12px;
  padding: 14px;
  border-radius: 16px;
  background: #fff;
  overflow-wrap: anywhere;
}

#panel h2,
#panel p {
  margin: 0;
}

#panel h2 {
  font: 14px 'Mulish-ExtraBold';
}

#panel .row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
}

#panel button,
#panel select,
#panel input[type='text'] {
  padding: 6px 10px;
  border: 1px solid #c9d4de;
  border-radius: 14px;
  background: #f5f7fa;
  color: inherit;
  font: 12px 'Mulish-Bold';
}

#panel button {
  cursor: pointer;
}

#panel ul {
  display: grid;
  gap: 10px;
  margin: 0;
  padding: 0;
  list-style: none;
}

#panel li {
  display: grid;
  gap: 4px;
}

#panel .notification {
  display: grid;
  border-radius: 10px;
  text-align: start;
}

#panel .notification span {
  font-family: 'Mulish-Regular';
}

#panel img {
  max-width: 100%;
  border: 1px solid #c9d4de;
}

.viewfinder {
  position: absolute;
  inset: 0;
  background: radial-gradient(circle at 50% 42%, #3b4956, #0e1720 75%);
}

.viewfinder.torch {
  filter: brightness(1.7);
}
