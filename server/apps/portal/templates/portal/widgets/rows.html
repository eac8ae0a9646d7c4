<div data-rows="{{ rows }}" x-data="{ rows: JSON.parse($el.dataset.rows) }">
  <table class="portal-rows" x-show="rows.length">
    <thead><tr>{% for column in columns %}<th>{{ column.label }}</th>{% endfor %}<td></td></tr></thead>
    <tbody>
      <template x-for="(row, index) in rows">
        <tr>
          {% for column in columns %}
            <td>
              {% if column.input_type == "select" %}
                <select name="{{ name }}-{{ column.name }}" aria-label="{{ column.label }}" x-model="row.{{ column.name }}">
                  <option value="">Choose…</option>
                  {% for value, label in column.choices %}<option value="{{ value }}">{{ label }}</option>{% endfor %}
                </select>
              {% else %}
                <input type="{{ column.input_type }}" name="{{ name }}-{{ column.name }}" aria-label="{{ column.label }}" x-model="row.{{ column.name }}">
              {% endif %}
            </td>
          {% endfor %}
          <td><button type="button" aria-label="Remove row" x-on:click="rows.splice(index, 1)"><span class="material-symbols-outlined">close</span></button></td>
        </tr>
      </template>
    </tbody>
  </table>
  <button type="button" class="portal-button" x-on:click="rows.push({})">{{ add_label }}</button>
</div>
