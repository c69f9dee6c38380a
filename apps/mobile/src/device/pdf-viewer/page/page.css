:root {
  color-scheme: light;
  -webkit-text-size-adjust: none;
}

body {
  margin: 0;
}

main > div {
  position: absolute;
  inset: 0;
  overflow: auto;
  touch-action: pan-x pan-y;
}

.pdfViewer.removePageBorders .page {
  box-shadow: 0 1px 3px rgb(16 24 40 / 20%);
}

/* Its picture is a file of pdf.js that the page cannot fetch. */
.pdfViewer .page.loadingIcon::after {
  background: none;
}
