html,
body,
#frame,
#root {
  height: 100%;
  margin: 0;
}
#root {
  display: flex;
  overflow: hidden;
}
#frame-label,
#panel {
  display: none;
}

/* Android draws overlay scrollbars and no focus ring around a text field. */
#root * {
  scrollbar-width: none;
}
#root input {
  outline: none;
}

/*
 * Android keeps the layout of a covered screen. Under `display: none`, FlashList
 * would measure each row as 0 high and mount the whole list to fill its window.
 */
#root [style*='display: none'] {
  display: flex !important;
  visibility: hidden;
  content-visibility: hidden;
}

/* Narrower windows, a tablet's included, are filled by the app. */
@media (min-width: 880px) and (min-height: 500px) {
  body {
    display: flex;
    justify-content: center;
    gap: 32px;
    box-sizing: border-box;
    padding: 12px;
    background: #d9dce3;
  }
  #frame {
    display: flex;
    flex-direction: column;
    box-sizing: border-box;
    max-height: 880px;
    padding: 0 8px 8px;
    border-radius: 36px;
    background: #05070d;
  }
  #frame-label {
    display: block;
    margin: 0;
    color: #d1d5db;
    font: 11px/28px 'Poppins-SemiBold';
    letter-spacing: 1px;
    text-align: center;
    text-transform: uppercase;
  }
  #root {
    flex: 1;
    width: 390px;
    min-height: 0;
    border-radius: 28px;
  }
  #panel {
    display: block;
  }

  /* Paper positions a menu in window coordinates, but the frame offsets it. */
  #root [data-testid='menu-view'] {
    right: 16px;
    left: auto !important;
    margin-top: -40px !important;
  }
}
