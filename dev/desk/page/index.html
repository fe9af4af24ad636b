<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Pipfold dev desk</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="desk.css" />
    <script type="module" src="desk.js"></script>
  </head>
  <body>
    <header>
      <h1>Pipfold <span>dev desk</span></h1>
      <a href="app" target="_blank">Open the app</a>
    </header>
    <p id="problem" role="alert"></p>
    <main>
      <section>
        <h2>Server clock</h2>
        <p id="now"></p>
        <p id="ahead" class="muted"></p>
        <div class="choices">
          <button data-minutes="1">+1 minute</button>
          <button data-minutes="10">+10 minutes</button>
          <button data-minutes="60">+1 hour</button>
          <button data-minutes="1440">+1 day</button>
          <button data-minutes="10080">+1 week</button>
          <button data-minutes="0">Sweep now</button>
        </div>
      </section>
      <section>
        <h2>Failure switches</h2>
        <form id="switches">
          <div class="choices" role="radiogroup" aria-label="Mail">
            <b>Mail</b>
            <label><input type="radio" name="mail" value="working" />Working</label>
            <label><input type="radio" name="mail" value="failing" />Failing</label>
          </div>
          <div class="choices" role="radiogroup" aria-label="Pushes">
            <b>Pushes</b>
            <label><input type="radio" name="push" value="working" />Working</label>
            <label><input type="radio" name="push" value="slow" />Slow</label>
            <label><input type="radio" name="push" value="refusing" />Refusing</label>
          </div>
          <div class="choices" role="radiogroup" aria-label="Uploads">
            <b>Uploads</b>
            <label><input type="radio" name="media" value="working" />Working</label>
            <label><input type="radio" name="media" value="failing" />Failing</label>
          </div>
        </form>
      </section>
      <section id="mail">
        <h2>Mail <output></output></h2>
        <ol data-empty="Ask for a sign-in code in the app, and it lands here."></ol>
      </section>
      <section id="pushes">
        <h2>Pushes <output></output></h2>
        <ol data-empty="Publish a pip as the owner, and its pushes land here."></ol>
      </section>
    </main>
  </body>
</html>
