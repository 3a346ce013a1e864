{% from "web/macros.html" import icon %}
{% macro page_link(text, through_sequence) %}
<a class="button secondary compact" href="?{{ request.url.include_query_params(through=through_sequence).query }}#chat">{{ text }}</a>
{% endmacro %}
<section id="chat" class="card stack">
  {% if transcript is defined %}
  {% set message_count = report.match.last_sequence %}
  <div class="row spread">
    <h2>Their chat</h2>
    <p class="small muted">
      Matched {{ report.match.created_at | japan_date }}
      {% if report.match.closed_at %} · closed {{ report.match.closed_at | japan_date }}{% endif %}
      {% if message_count %} · <span class="nowrap">messages {{ transcript.first_sequence }}–{{ transcript.last_sequence }} of {{ message_count }}</span>{% endif %}
    </p>
  </div>
  {% if message_count > transcript_page_size %}
  <nav class="row" aria-label="Chat pages">
    {% if transcript.first_sequence > 1 %}
    {{ page_link("First", transcript_page_size) }}
    {{ page_link("Earlier", transcript.first_sequence - 1) }}
    {% endif %}
    {% if transcript.last_sequence < message_count %}
    {{ page_link("Later", transcript.last_sequence + transcript_page_size) }}
    {{ page_link("Latest", message_count) }}
    {% endif %}
  </nav>
  {% endif %}
  {% if transcript.entries %}
  <ol class="transcript">
    {% for entry in transcript.entries %}
    {% set is_message = entry.body is defined %}
    {% set is_from_target = (entry.sender_id if is_message else entry.proposer_id) == transcript.target_participant_id %}
    {% set entry_time = entry.sent_at if is_message else entry.created_at %}
    <li class="{{ 'from-target' if is_from_target else 'from-reporter' }}">
      <p class="muted">
        <strong>{{ target_name ~ " (reported)" if is_from_target else reporter_name }}</strong>
        · {{ entry_time | japan_time }}{{ " · after the report" if entry_time > report.created_at else "" }}
      </p>
      {% if is_message %}
      <p class="bubble user-text">{{ entry.body }}</p>
      {% else %}
      <div class="bubble plan">
        <p class="caption">{{ icon("calendar") }} Plan · {{ entry.get_state(now) | label }}</p>
        <strong class="user-text">{{ entry.place_name }}</strong>
        <p class="small">{{ entry.starts_at | japan_time }} · {{ entry.drink | label }} · {{ entry.place_station_name or "A place they typed in" }}</p>
      </div>
      {% endif %}
    </li>
    {% endfor %}
  </ol>
  {% else %}
  <p class="muted">They matched, but neither has written.</p>
  {% endif %}
  {% else %}
  <h2>Their chat</h2>
  <p class="muted">They hadn’t matched, so there is no chat.</p>
  {% endif %}
</section>
