<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'; font-src data:" />
    <title>Lot Tracker PC tool</title>
    <!-- style -->
  </head>
  <body>
    <header>
      <h1>Lot Tracker PC tool</h1>
      <p>Send a delivery, the day’s sales or your items to your phone. It works offline, and uploads nothing.</p>
    </header>
    <main>
      <section class="card">
        <label for="pasted">Paste your list, with its header row</label>
        <p id="hint">Any headings will do: you say once what each column is. Columns that are not read stay on this computer.</p>
        <textarea
          id="pasted"
          aria-describedby="hint"
          rows="6"
          wrap="off"
          spellcheck="false"
          autofocus
          placeholder="Copy the cells in your spreadsheet, then paste them here"></textarea>
      </section>
      <section id="result" aria-label="Result"></section>
    </main>
    <dialog id="codes" aria-labelledby="part">
      <h2 id="part"></h2>
      <p>Open the Scan tab in the app and hold the phone here until it shows the preview.</p>
      <canvas id="code" role="img" aria-label="QR code"></canvas>
      <form method="dialog" class="buttons">
        <span id="stepper" class="buttons">
          <button id="previous" type="button">Previous</button>
          <button id="next" type="button">Next</button>
          <label><input id="turning" type="checkbox" /> Turn by itself</label>
        </span>
        <button class="primary">Close</button>
      </form>
    </dialog>
    <!-- script -->
  </body>
</html>
