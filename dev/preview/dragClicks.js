// On a phone a pan cancels the press under the finger. A browser still sends a click after a drag.
const MAX_CLICK_DISTANCE = 16;

let pressPosition = null;

function recordPress({ clientX, clientY }) {
  pressPosition = { clientX, clientY };
}

function cancelClickAfterDrag(event) {
  // A click from the keyboard or a script has no press, and a `detail` of 0.
  if (event.detail === 0 || !pressPosition) return;
  const distance = Math.hypot(
    event.clientX - pressPosition.clientX,
    event.clientY - pressPosition.clientY
  );
  if (distance > MAX_CLICK_DISTANCE) event.stopPropagation();
}

document.addEventListener("pointerdown", recordPress, { capture: true });
document.addEventListener("click", cancelClickAfterDrag, { capture: true });
